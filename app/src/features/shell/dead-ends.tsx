import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Statement } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { useColors } from '@/ui/theme';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Statement icon="compass" title={t('common.notFound')} text={t('common.notFoundHelp')}>
        <Button label={t('common.goExplore')} onPress={() => router.replace('/')} />
      </Statement>
    </Screen>
  );
}

/** In both languages at once: what failed may be the launch that loads the catalogues. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Column grow style={{ justifyContent: 'center', padding: 20, backgroundColor: useColors().paper }}>
      <Statement icon="circle-alert" title={'Algo falló\nSomething went wrong'} text={error.message}>
        <Button label="Reintentar · Try again" onPress={retry} />
      </Statement>
    </Column>
  );
}
