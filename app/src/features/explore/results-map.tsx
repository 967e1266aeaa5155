import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Bounds, MapMarker, SearchFilters } from '@wine/contract';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { queries } from '@/platform/api/client';
import { Pending } from '@/ui/failure';
import { Icon } from '@/ui/icon';
import { Card, Column } from '@/ui/layout';
import { ThemedMap } from '@/ui/map';
import { LastUpdated } from '@/ui/paged-rows';
import { Text } from '@/ui/text';
import { floating, radius, themed } from '@/ui/theme';
import { joinParts } from '../listings/words';
import { ListingLink } from './results-list';
import { framing } from './search-state';
import { useResults } from './use-results';

/** About a block: listings this close open together, rather than by zooming in. */
const ONE_ADDRESS = 0.001;

/** Events are filled and have a glass; venues are outlined and have a shop front. */
function Pin({ marker: { events, venues }, isChosen }: { marker: MapMarker; isChosen: boolean }): ReactNode {
  const styles = useStyles();
  const color = events > 0 ? 'onAccent' : 'accent';
  const count = events || venues;
  return (
    <View style={styles.target}>
      <View style={[styles.pin, events > 0 ? styles.event : styles.venue, isChosen && styles.chosen]}>
        <Icon name={events > 0 ? 'wine' : 'store'} color={color} size={18} />
        {count > 1 && (
          <Text kind="label" color={color}>
            {count < 1000 ? count : `${Math.round(count / 1000)}k`}
          </Text>
        )}
      </View>
    </View>
  );
}

function MarkerCards({ search }: { search: SearchFilters }): ReactNode {
  const { events, venues } = useResults(search);
  const more = [events.query, venues.query].find((query) => query.hasNextPage && !query.isFetching);
  return (
    <Card style={[floating, { paddingVertical: 0 }]}>
      <FlatList
        style={{ maxHeight: 190 }}
        contentContainerStyle={{ paddingVertical: 6 }}
        data={[...events.items, ...venues.items]}
        renderItem={({ item }) => <ListingLink item={item} />}
        onEndReached={() => void more?.fetchNextPage()}
        ListEmptyComponent={<Pending query={events.query} heights={[96]} />}
      />
    </Card>
  );
}

interface Props {
  search: SearchFilters;
  focus: Bounds;
  visible: Bounds;
  onFocus(bounds: Bounds): void;
  onMove(bounds: Bounds): void;
}

export function ResultsMap({ search, focus, visible, onFocus, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, choose] = useState<string | null>(null);
  const query = useQuery(
    queries.discovery.map.queryOptions({
      input: { ...search, bounds: visible },
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),
    }),
  );

  const items = (query.data?.markers ?? []).map((marker) => {
    const { events, venues, bounds } = marker;
    const { south, west, north, east } = bounds;
    const key = JSON.stringify(bounds);
    const isOneAddress = Math.max(north - south, east - west) < ONE_ADDRESS;
    const counts = [
      events > 0 && t('explore.events', { count: events }),
      venues > 0 && t('explore.venues', { count: venues }),
    ];
    const corners = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];
    return {
      ...marker,
      key,
      label: joinParts([...counts, marker.name], ', '),
      view: <Pin marker={marker} isChosen={key === chosen} />,
      onPress: () => (isOneAddress ? choose(key) : onFocus(framing(corners, 0))),
    };
  });
  const chosenBounds = items.find(({ key }) => key === chosen)?.bounds;
  const notice =
    (query.isPaused || query.isError) &&
    (query.dataUpdatedAt ? (
      <LastUpdated query={query} />
    ) : (
      <Text kind="small">{t('common.connectionNeeded')}</Text>
    ));
  const emptyNotice = query.isSuccess && items.length === 0 && (
    <Text kind="small">{t('explore.noneHere')}</Text>
  );
  return (
    <Column grow style={styles.ground}>
      <ThemedMap
        focus={focus}
        items={items}
        names={query.data?.labels}
        onPlace={() => choose(null)}
        onMove={onMove}
      />
      {(notice || emptyNotice) && <Card style={styles.notice}>{notice || emptyNotice}</Card>}
      {chosenBounds && (
        <View style={styles.cards}>
          <MarkerCards key={chosen} search={{ ...search, bounds: chosenBounds }} />
        </View>
      )}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  ground: { backgroundColor: colors.sunken },
  target: { padding: 4 },
  pin: {
    ...floating,
    minWidth: 36,
    height: 36,
    paddingHorizontal: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderWidth: 2,
  },
  event: { borderRadius: radius.round, borderColor: colors.surface, backgroundColor: colors.accent },
  venue: { borderRadius: 10, borderColor: colors.accent, backgroundColor: colors.surface },
  chosen: { borderColor: colors.ink, transform: [{ scale: 1.18 }] },
  notice: { position: 'absolute', top: 10, left: 12, marginRight: 60, paddingVertical: 8 },
  cards: { position: 'absolute', left: 12, right: 12, bottom: 100, maxWidth: 440 },
}));
