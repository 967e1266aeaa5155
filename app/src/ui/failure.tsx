import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureOf } from '@/platform/api/errors';
import { useOnline } from '@/platform/network';
import { Button } from './button';
import { Column } from './layout';
import { Banner, Statement } from './notices';
import { Screen } from './screen';
import { radius, useColors } from './theme';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (error) => {
    const { code, retryAfterSeconds = 60, left = 0 } = failureOf(error);
    if (code === 'UNREACHABLE' && !isOnline) return t('common.connectionNeeded');
    return t(`errors.${code}`, { minutes: Math.ceil(retryAfterSeconds / 60), left });
  };
}

export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const wordError = useErrorMessage();
  return error ? <Banner tone="danger" icon="circle-alert" title={wordError(error)} /> : null;
}

type Progress = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): unknown };

/** What stands in for a query's data until there is any: its outline while loading, or what went wrong. */
export function Pending({
  query,
  heights = [200, 28, 72],
}: {
  query: Progress;
  heights?: number[];
}): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  const { sunken } = useColors();
  if (query.isPaused)
    return (
      <Statement
        icon="wifi-off"
        tone="warning"
        title={t('common.connectionNeeded')}
        text={t('common.loadsWhenOnline')}
      />
    );
  if (query.error) {
    return (
      <Statement icon="circle-alert" title={t('common.couldNotLoad')} text={wordError(query.error)}>
        <Button look="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
      </Statement>
    );
  }
  return (
    <Column gap={16} role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height) => (
        <View key={height} style={{ height, borderRadius: radius.control, backgroundColor: sunken }} />
      ))}
    </Column>
  );
}

export function PendingScreen({ query, back }: { query: Progress; back: Href }): ReactNode {
  return (
    <Screen back={back}>
      <Pending query={query} />
    </Screen>
  );
}
