import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { account } from '@/platform/account';
import { queries } from '@/platform/api/client';
import { Touchable } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Sits under a text field. If the lookup fails it shows nothing, and the field works as plain text. */
export function PlaceSuggestions({
  text,
  only,
  onChoose,
}: {
  text: string;
  only?: 'areas';
  onChoose(place: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  const [q] = useDebounce(text.trim(), 150);
  const { lat, lng } = account.get()?.user.city ?? {};
  const { data } = useQuery(
    queries.places.search.queryOptions({
      input: { q, only, lat, lng },
      enabled: q !== '',
      placeholderData: keepPreviousData,
      retry: false,
    }),
  );
  if (q === '' || !data?.items.length) return null;
  return (
    <Card gap={0} style={{ paddingVertical: 4 }}>
      {data.items.slice(0, 5).map((place) => (
        <Touchable
          key={`${place.label} ${place.lat} ${place.lng}`}
          onPress={() => onChoose(place)}
          style={{ minHeight: 44, paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 10 }}
        >
          <Icon name={place.kind === 'venue' ? 'store' : 'map-pin'} color="muted" size={18} />
          <Text kind="small">{place.label}</Text>
        </Touchable>
      ))}
      <Text kind="small" color="muted" style={{ fontSize: 12, paddingBottom: 4 }}>
        {t('common.placeCredit')}
      </Text>
    </Card>
  );
}
