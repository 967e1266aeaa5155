import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Chips } from '@/ui/chips';
import { Pending } from '@/ui/failure';
import { Column } from '@/ui/layout';
import { Legends } from '@/ui/notices';
import { LastUpdated } from '@/ui/paged-rows';
import { GUTTER } from '@/ui/theme';
import { EventLink, VenueLink } from '../listings/cards';
import type { Listing, Results } from './use-results';

export function ListingLink({ item, isLarge }: { item: Listing; isLarge?: boolean }): ReactNode {
  return 'title' in item ? (
    <EventLink item={item} isLarge={isLarge} />
  ) : (
    <VenueLink item={item} isLarge={isLarge} />
  );
}

export function ResultsList({ results, whenEmpty }: { results: Results; whenEmpty: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [preferred, prefer] = useState<keyof Results>('events');
  const kinds = (['events', 'venues'] as const).filter((kind) => results[kind].items.length > 0);
  const kind =
    kinds.includes(preferred) || !results[preferred].query.data ? preferred : (kinds[0] ?? preferred);
  const { query, items } = results[kind];
  const unanswered = [results.events.query, results.venues.query].find(({ data }) => !data);
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => <ListingLink item={item} isLarge={index === 0} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 88 }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => void (query.hasNextPage && !query.isFetching && query.fetchNextPage())}
      refreshing={false}
      onRefresh={() => void query.refetch()}
      ListHeaderComponent={
        <Column gap={8} style={{ marginBottom: 4 }}>
          {kinds.length > 1 && (
            <Chips
              label={t('explore.results')}
              value={kind}
              onChange={prefer}
              options={kinds.map((value) => ({ value, label: t(`organizer.${value}`) }))}
            />
          )}
          <LastUpdated query={query} />
        </Column>
      }
      ListEmptyComponent={
        <Column>{unanswered ? <Pending query={unanswered} heights={[220, 88, 89]} /> : whenEmpty}</Column>
      }
      ListFooterComponent={Legends}
    />
  );
}
