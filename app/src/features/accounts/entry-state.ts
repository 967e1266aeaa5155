import type { Challenge, Session } from '@wine/contract';
import { type Href, router } from 'expo-router';
import { startSession } from '@/platform/api/session';
import { stored } from '@/platform/device-state';

/** As given at the age gate. It stays when it is a minor's, so that a restart is no second try. */
export const birthDate = stored<string>('birth-date');

/** The person chose to look around without an account. */
export const browsing = stored<true>('browsing');

export interface AwaitedCode extends Challenge {
  purpose: 'sign_up' | 'reset';
  email: string;
  /** By the device's clock. */
  sentAt: number;
}

/** Stored, because the system may close the app while its user reads their mail. */
export const awaitedCode = stored<AwaitedCode>('awaited-code');

const afterSignIn = stored<Href>('after-sign-in');

export function askToSignIn(returnTo: Href): void {
  void afterSignIn.set(returnTo);
  router.push('/sign-in');
}

/** Back to wherever the sign-in was asked for, or else to Explore. */
export async function enterWith(
  request: (delivery: { useCookie: boolean }) => Promise<Session>,
): Promise<void> {
  await startSession(request);
  router.dismissTo(afterSignIn.get() ?? '/');
  await Promise.all([afterSignIn.set(null), awaitedCode.set(null), browsing.set(null)]);
}

export function browseWithoutAccount(): void {
  void Promise.all([browsing.set(true), afterSignIn.set(null)]);
  router.dismissTo('/');
}
