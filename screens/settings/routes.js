import SettingsScreen from './SettingsScreen';

export const routes = [{ name: 'Settings', component: SettingsScreen, tabIcon: 'settings' }];
