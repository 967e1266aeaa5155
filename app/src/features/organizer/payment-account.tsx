import { useMutation, useQuery } from '@tanstack/react-query';
import { LINK_RETURN_SCREEN } from '@wine/contract';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queries } from '@/platform/api/client';
import { queryClient } from '@/platform/api/query-cache';
import { useServiceConfig } from '@/platform/api/service-config';
import { stored } from '@/platform/device-state';
import { providerPage } from '@/platform/provider-page';
import { Button } from '@/ui/button';
import { ErrorBanner, useErrorMessage } from '@/ui/failure';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { IconTile, Statement } from '@/ui/notices';
import { Screen } from '@/ui/screen';

/** The screen that a link was started from. */
const linkOrigin = stored<string>('link-origin');

export function PaymentAccountCard({ onlyIfMissing }: { onlyIfMissing?: boolean }): ReactNode {
  const { t } = useTranslation();
  const here = usePathname();
  const { feePercent } = useServiceConfig();
  const account = useQuery(queries.sellers.account.queryOptions()).data;
  const link = useMutation({
    async mutationFn() {
      const { url } = await api.sellers.startLink({ returnTo: providerPage.returnTo });
      await linkOrigin.set(here);
      const params = await providerPage.open(url);
      if (params) router.push({ pathname: LINK_RETURN_SCREEN, params });
    },
  });
  if (!account || (account.linked && onlyIfMissing)) return null;
  return (
    <Card gap={8} style={{ paddingTop: 8, paddingBottom: account.linked ? 8 : 16 }}>
      {account.linked ? (
        <ListRow
          leading={<IconTile icon="circle-check" tone="success" />}
          title={t('organizer.connected')}
          detail={t('organizer.account', { id: account.collectorId ?? '' })}
          trailing={
            <Button
              small
              look="plain"
              label={t('organizer.change')}
              busy={link.isPending}
              onPress={link.mutate}
            />
          }
        />
      ) : (
        <>
          <ListRow
            icon="wallet"
            title={t('organizer.connectTitle')}
            detail={t('organizer.connectHelp', { fee: feePercent })}
          />
          <Button
            look="secondary"
            label={t('organizer.connect')}
            busy={link.isPending}
            onPress={link.mutate}
          />
        </>
      )}
      <ErrorBanner error={link.error} />
    </Card>
  );
}

export function LinkedScreen(): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  const { code = '', state = '' } = useLocalSearchParams<{ code?: string; state?: string }>();
  // A query, so that it runs once however often the screen mounts.
  const finish = useQuery({
    queryKey: ['finish-link', state],
    queryFn: async () =>
      queryClient.setQueryData(
        queries.sellers.account.queryKey(),
        await api.sellers.finishLink({ code, state }),
      ),
    enabled: code !== '',
    staleTime: Infinity,
  });
  if (code !== '' && finish.isPending) {
    return (
      <Screen>
        <Statement icon="hourglass" title={t('organizer.connecting')} />
      </Screen>
    );
  }
  const leave = (
    <Button
      label={t('organizer.continue')}
      onPress={() => router.dismissTo(linkOrigin.get() ?? '/organizer')}
    />
  );
  return (
    <Screen>
      {finish.isSuccess ? (
        <Statement
          icon="circle-check"
          tone="success"
          title={t('organizer.connected')}
          text={t('organizer.connectedHelp')}
        >
          {leave}
        </Statement>
      ) : (
        <Statement
          icon="circle-alert"
          tone="danger"
          title={t('organizer.notConnected')}
          text={finish.error ? wordError(finish.error) : t('organizer.denied')}
        >
          {leave}
        </Statement>
      )}
    </Screen>
  );
}
