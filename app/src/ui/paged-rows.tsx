import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDeviceMoment } from '@/platform/dates';
import { Button } from './button';
import { Pending } from './failure';
import { Column, Divider } from './layout';
import { Text } from './text';

/** Shown over cached data that could not be refreshed. */
export function LastUpdated({
  query,
}: {
  query: { isPaused: boolean; isError: boolean; dataUpdatedAt: number };
}): ReactNode {
  const { t } = useTranslation();
  if (query.dataUpdatedAt === 0 || !(query.isPaused || query.isError)) return null;
  return (
    <Text kind="small" color="muted">
      {t('events.updated', { when: formatDeviceMoment(query.dataUpdatedAt) })}
    </Text>
  );
}

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  ItemRow(props: { item: Item }): ReactNode;
  whenEmpty: ReactNode;
}

export function PagedRows<Item extends { id: string }>({
  query,
  ItemRow,
  whenEmpty,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const items = query.data?.pages.flatMap((page) => page.items);
  if (!items) return <Pending query={query} heights={[72, 73]} />;
  if (items.length === 0)
    return typeof whenEmpty === 'string' ? <Text color="muted">{whenEmpty}</Text> : whenEmpty;
  return (
    <Column gap={4}>
      <LastUpdated query={query} />
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow item={item} />
        </Fragment>
      ))}
      {query.hasNextPage && (
        <Button
          look="plain"
          label={t('common.more')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
