import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '@/platform/account';
import { api, queries } from '@/platform/api/client';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/failure';
import { askToSignIn } from '../accounts/entry-state';
import { askForPushes } from '../inbox/push-registration';

export function FavouriteButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const isFavourite = useQuery(queries.favourites.get.queryOptions({ input: { id }, enabled: isSignedIn }))
    .data?.isFavourite;
  const toggle = useMutation({
    mutationFn: () => (isFavourite ? api.favourites.remove({ id }) : api.favourites.save({ id })),
    onSuccess(state) {
      if (state.isFavourite) askForPushes().catch(() => {});
      return queryClient.invalidateQueries({ queryKey: queries.favourites.key() });
    },
  });
  return (
    <>
      <Button
        look={isFavourite ? 'secondary' : 'primary'}
        icon={isFavourite ? 'check' : 'heart'}
        label={t(isFavourite ? 'following.isFavourite' : 'following.favourite')}
        busy={toggle.isPending}
        onPress={() => (isSignedIn ? toggle.mutate() : askToSignIn(`/venues/${id}`))}
      />
      <ErrorBanner error={toggle.error} />
    </>
  );
}
