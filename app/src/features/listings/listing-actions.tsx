import { useMutation } from '@tanstack/react-query';
import type { Position } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { host } from '@/platform/host';
import { shareLink } from '@/platform/share';
import { Button } from '@/ui/button';

export function DirectionsButton({ position }: { position: Position | null }): ReactNode {
  const { t } = useTranslation();
  if (!position) return null;
  const url = `https://www.google.com/maps/dir/?api=1&destination=${position.lat},${position.lng}`;
  return (
    <Button
      small
      look="secondary"
      icon="navigation"
      label={t('explore.directions')}
      onPress={() => Linking.openURL(url)}
    />
  );
}

export function ShareButton({ title, path }: { title: string; path: string }): ReactNode {
  const { t } = useTranslation();
  const share = useMutation({ mutationFn: () => shareLink(title, host.serverUrl + path) });
  const isCopied = share.data === 'copied';
  return (
    <Button
      small
      look="secondary"
      icon={isCopied ? 'check' : 'share'}
      label={t(isCopied ? 'explore.copied' : 'explore.share')}
      onPress={share.mutate}
    />
  );
}
