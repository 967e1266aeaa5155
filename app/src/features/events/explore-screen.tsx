import { useInfiniteQuery } from '@tanstack/react-query';
import type { EventCard } from '@wine/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { paged, queries } from '@/platform/api/client';
import { formatDeviceMoment, formatShort } from '@/platform/dates';
import { Touchable } from '@/ui/button';
import { Pending } from '@/ui/failure';
import { Column } from '@/ui/layout';
import { Badge, Legends, Statement } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { Heading, Text } from '@/ui/text';
import { GUTTER, useWide, widths } from '@/ui/theme';
import { fromPriceLabel, joinParts } from './event-words';

function EventTile({ event, columns }: { event: EventCard; columns: number }): ReactNode {
  const { t } = useTranslation();
  const { id, title, venue, location, priceRange } = event;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/events/${id}`)}
      style={[styles.tile, { width: `${100 / columns}%` }]}
    >
      <Photo id={event.coverPhoto} size="medium" style={{ aspectRatio: 4 / 3 }} />
      <View style={styles.kind}>
        <Badge label={t(`events.${event.type}`)} tone="accent" />
      </View>
      <Column gap={3}>
        <Text kind="overline" color="accent">
          {formatShort(event.startsAt)}
        </Text>
        <Text kind="heading">{title}</Text>
        <Text kind="small" color="muted">
          {joinParts([venue?.name, location.zone, location.city])}
        </Text>
        {priceRange && <Text kind="label">{fromPriceLabel(priceRange)}</Text>}
      </Column>
    </Touchable>
  );
}

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const columns = width >= 1160 ? 3 : width >= 620 ? 2 : 1;
  const list = useInfiniteQuery(
    queries.discovery.events.infiniteOptions({
      ...paged,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const isStale = list.data && (list.isPaused || list.isError);
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={list.data?.pages.flatMap((page) => page.items)}
      renderItem={({ item }) => <EventTile event={item} columns={columns} />}
      contentContainerStyle={[styles.list, { paddingTop: useWide() ? 40 : 24 }]}
      onEndReached={() => void (list.hasNextPage && !list.isFetching && list.fetchNextPage())}
      refreshing={false}
      onRefresh={() => void list.refetch()}
      ListHeaderComponent={
        <Column gap={6} style={[styles.inset, { marginBottom: 20 }]}>
          <Heading kind="display">{t('common.explore')}</Heading>
          <Text color="muted">
            {isStale
              ? t('events.updated', { when: formatDeviceMoment(list.dataUpdatedAt) })
              : t('events.intro')}
          </Text>
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.inset}>
          {list.data ? (
            <Statement icon="wine" title={t('events.none')} text={t('events.noneHelp')} />
          ) : (
            <Pending query={list} heights={[260, 20, 48]} />
          )}
        </View>
      }
      ListFooterComponent={Legends}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: widths.page,
    alignSelf: 'center',
    paddingHorizontal: GUTTER / 2,
    paddingBottom: 20,
  },
  inset: { paddingHorizontal: GUTTER / 2 },
  tile: { gap: 12, paddingHorizontal: GUTTER / 2, paddingBottom: 28 },
  kind: { position: 'absolute', top: 12, left: GUTTER / 2 + 12 },
});
