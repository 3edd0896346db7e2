import { useNavigation } from '@react-navigation/native';

import IconButton from '../../components/IconButton';
import { useUnreadNotificationCount } from '../../services/notification.service';

/** The bell that opens the inbox, with a dot while anything is unread. */
export default function InboxButton({ style }) {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Inbox')}
      style={style}
    />
  );
}
