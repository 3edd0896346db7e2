import EndOfLeaseScreen from './EndOfLeaseScreen';

export const routes = [{ name: 'EndOfLease', component: EndOfLeaseScreen }];
