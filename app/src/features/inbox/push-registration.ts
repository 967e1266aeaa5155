import { queryOptions, useQuery } from '@tanstack/react-query';
import { PushData } from '@wine/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useAccount } from '@/platform/account';
import { api, queries } from '@/platform/api/client';
import { queryClient } from '@/platform/api/query-cache';
import { push } from '@/platform/push';

/** A query, so that it is read again on coming back from the settings. */
export const pushPermission = queryOptions({
  queryKey: ['push-permission'],
  queryFn: () => push.permission({ ask: false }),
});

/** Asked when its use is plain, as on following a venue. */
export async function askForPushes(): Promise<void> {
  queryClient.setQueryData(pushPermission.queryKey, await push.permission({ ask: true }));
}

/** The server drops the token by itself when this sign-in ends. */
export function usePushes(): void {
  const account = useAccount();
  const sessionId = account?.expired === false ? account.sessionId : '';
  const isGranted = useQuery(pushPermission).data === 'granted';
  useQuery({
    queryKey: ['push-registration', sessionId],
    queryFn: async () => api.notifications.registerDevice({ token: await push.token(), sessionId }),
    enabled: isGranted && sessionId !== '',
    staleTime: Infinity,
  });
  useEffect(
    () =>
      push.listen({
        onTap: (data) => v.is(PushData, data) && router.push(`/events/${data.eventId}`),
        onArrive: () => void queryClient.invalidateQueries({ queryKey: queries.notifications.key() }),
      }),
    [],
  );
}
