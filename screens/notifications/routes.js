import InboxScreen from './InboxScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

export const routes = [
  { name: 'Inbox', component: InboxScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
