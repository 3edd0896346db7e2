import { StyleSheet, View } from 'react-native';

import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import IconDisc from '../../components/IconDisc';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLeasesQuery } from '../../services/lease.service';
import { useMarkReadMutation, useNotificationsQuery } from '../../services/notification.service';
import { colors, radii, spacing } from '../../styles/theme';
import { formatRecentTime } from '../../utils/dates';
import { NOTIFICATION_KINDS } from './notificationKinds';
import useOpenNotification from './useOpenNotification';

function NotificationRow({ notification, rego, onPress }) {
  const { kind, title, body, created_at: createdAt, read_at: readAt } = notification;
  const details = [formatRecentTime(createdAt), rego].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`${readAt ? '' : 'Unread. '}${title}. ${body} ${details}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconDisc
        icon={NOTIFICATION_KINDS[kind]?.icon ?? 'notifications-outline'}
        tone={readAt ? 'neutral' : 'primary'}
      />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textSecondary">
          {body}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      {!readAt && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

export default function InboxScreen({ navigation }) {
  const notificationsQuery = useNotificationsQuery();
  const leases = useLeasesQuery().data?.items ?? [];
  const markRead = useMarkReadMutation();
  const openNotification = useOpenNotification(navigation);

  function renderRow(notification) {
    const lease = leases.length > 1 && leases.find(({ id }) => id === notification.lease_id);
    return (
      <NotificationRow
        notification={notification}
        rego={lease?.rego}
        onPress={() => openNotification(notification)}
      />
    );
  }

  const markAllButton = notificationsQuery.data?.unread_count > 0 && (
    <IconButton
      icon="checkmark-done-outline"
      label="Mark all as read"
      color="primary"
      onPress={() => markRead.mutate({})}
    />
  );

  return (
    <Screen title="Inbox" headerAction={markAllButton} isScrollable={!notificationsQuery.data}>
      <ErrorBanner error={markRead.error} />
      <QueryState query={notificationsQuery}>
        {({ items }) => (
          <CardList
            sections={[
              { key: 'unread', title: 'New', data: items.filter((item) => !item.read_at) },
              { key: 'read', title: 'Earlier', data: items.filter((item) => item.read_at) },
            ]}
            renderRow={renderRow}
            pagedQuery={notificationsQuery}
            onRefresh={notificationsQuery.refetch}
            emptyState={
              <EmptyState
                icon="notifications-outline"
                title="Nothing here yet"
                message="Claim updates, budget alerts and reminders will appear here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  labels: { flex: 1, gap: 2 },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
