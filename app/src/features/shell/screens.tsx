import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/platform/account';
import { Screen } from '@/ui/screen';
import { SignInInvitation } from '../accounts/sign-in-prompts';
import { usePushes } from '../inbox/push-registration';

export function Screens(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** When a sign-in expires its screens are hidden, not dropped, so that a half-filled form is still there afterwards. */
export function SignedInScreens(): ReactNode {
  const account = useAccount();
  const isSignedIn = account?.expired === false;
  return (
    <>
      {account && (
        <View key={account.user.id} style={{ flex: 1, display: isSignedIn ? 'flex' : 'none' }}>
          <Screens />
        </View>
      )}
      {!isSignedIn && (
        <Screen back="/">
          <SignInInvitation />
        </Screen>
      )}
    </>
  );
}

/** A tapped push can navigate only once the screens are there. */
export function RootScreens(): ReactNode {
  usePushes();
  return <Screens />;
}
