import BalanceScreen from './BalanceScreen';

export const routes = [{ name: 'Balance', component: BalanceScreen }];
