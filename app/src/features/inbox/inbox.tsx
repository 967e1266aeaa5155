import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { InboxItem } from '@wine/contract';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSignedIn } from '@/platform/account';
import { api, paged, queries } from '@/platform/api/client';
import { formatShort } from '@/platform/dates';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Badge, Statement } from '@/ui/notices';
import { PagedRows } from '@/ui/paged-rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const newest = queries.notifications.inbox.queryOptions({ input: { limit: 1 } });

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  const hasUnread =
    useQuery({ ...newest, enabled: useIsSignedIn(), subscribed: useIsFocused(), refetchInterval: 60_000 })
      .data?.items[0]?.isRead === false;
  return (
    <View>
      <IconButton
        icon="bell"
        label={t(hasUnread ? 'following.inboxUnread' : 'following.inbox')}
        onPress={() => router.push('/inbox')}
      />
      {hasUnread && (
        <View
          style={{
            position: 'absolute',
            top: 8,
            right: 9,
            width: 10,
            height: 10,
            borderRadius: 5,
            pointerEvents: 'none',
            backgroundColor: accent,
          }}
        />
      )}
    </View>
  );
}

function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={item.type === 'reminder' ? 'ticket' : 'wine'}
      title={item.title}
      detail={item.body}
      onPress={() => router.push(`/events/${item.eventId}`)}
    >
      <Row gap={8}>
        {!item.isRead && <Badge tone="accent" label={t('following.unread')} />}
        <Text kind="overline" color="muted">
          {formatShort(item.createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(
    queries.notifications.inbox.infiniteOptions({
      ...paged,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const unreadId = query.data?.pages[0]?.items.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (unreadId)
      api.notifications.markRead({ id: unreadId }).then(
        () => queryClient.invalidateQueries({ queryKey: newest.queryKey }),
        () => {},
      );
  }, [unreadId, queryClient]);
  return (
    <Screen title={t('following.inbox')} back="/">
      <PagedRows
        query={query}
        ItemRow={InboxRow}
        whenEmpty={<Statement icon="bell" title={t('following.noInbox')} text={t('following.noInboxHelp')} />}
      />
    </Screen>
  );
}
