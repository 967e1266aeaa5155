import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Favourite } from '@wine/contract';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '@/platform/account';
import { api, paged, queries } from '@/platform/api/client';
import { host } from '@/platform/host';
import { Button, Touchable } from '@/ui/button';
import { ErrorBanner } from '@/ui/failure';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Banner, IconTile, Statement } from '@/ui/notices';
import { PagedRows } from '@/ui/paged-rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SignInInvitation } from '../accounts/sign-in-prompts';
import { askForPushes, pushPermission } from '../inbox/push-registration';
import { VenueLink } from '../listings/cards';

function FavouriteRow({ item }: { item: Favourite }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isDenied = useQuery(pushPermission).data === 'denied';
  const save = useMutation({
    mutationFn: (notify: boolean) => api.favourites.save({ id: item.id, notify }),
    onSuccess(_state, notify) {
      if (notify) askForPushes().catch(() => {});
      return queryClient.invalidateQueries({ queryKey: queries.favourites.list.key() });
    },
  });
  const isOn = save.isPending ? save.variables : item.notify;
  return (
    <>
      <Row gap={8}>
        <VenueLink item={item} />
        {isDenied ? (
          <Icon name="bell-off" color="muted" />
        ) : (
          <Touchable
            role="switch"
            aria-checked={isOn}
            aria-label={t('following.notify', { name: item.name })}
            onPress={() => save.mutate(!isOn)}
            style={{ alignItems: 'center', gap: 2 }}
          >
            <IconTile icon={isOn ? 'bell' : 'bell-off'} tone={isOn ? 'success' : 'warning'} />
            <Text kind="small" color="muted">
              {t('following.notifyShort')}
            </Text>
          </Touchable>
        )}
      </Row>
      <ErrorBanner error={save.error} />
    </>
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const enabled = useIsSignedIn();
  const isDenied = useQuery(pushPermission).data === 'denied';
  const query = useInfiniteQuery(
    queries.favourites.list.infiniteOptions({
      ...paged,
      enabled,
      subscribed: useIsFocused(),
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const whenEmpty = (
    <Statement icon="heart" title={t('following.noFavourites')} text={t('following.noFavouritesHelp')} />
  );
  return (
    <Screen title={t('following.favourites')}>
      {enabled && isDenied && (
        <Banner icon="bell-off" title={t('following.denied')} text={t('following.deniedHelp')}>
          {host.openSettings && <Button small label={t('door.openSettings')} onPress={host.openSettings} />}
        </Banner>
      )}
      {enabled ? (
        <PagedRows query={query} ItemRow={FavouriteRow} whenEmpty={whenEmpty} />
      ) : (
        <SignInInvitation />
      )}
    </Screen>
  );
}
