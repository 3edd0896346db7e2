import HomeScreen from './HomeScreen';

export const routes = [{ name: 'Home', component: HomeScreen, tabIcon: 'home' }];
