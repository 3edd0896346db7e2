import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/Banner';
import { listAlerts } from './alerts';

export default function HomeAlerts({ lease, budgets, readingSummary }) {
  const navigation = useNavigation();
  return listAlerts({ lease, budgets, readingSummary }).map(({ key, route, ...bannerProps }) => (
    <Banner key={key} {...bannerProps} onPress={route && (() => navigation.navigate(...route))} />
  ));
}
