import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/Banner';
import { formatDate, getToday } from '../../utils/dates';

/** Asks for the reading at the end of the FBT year, on `date`, unless it is already queued. */
export function FbtPrompt({ date, readings }) {
  const navigation = useNavigation();
  if (!date || readings.some((reading) => reading.date === date)) return null;

  const hasArrived = date <= getToday();
  const hint = 'Your provider needs it for the fringe benefits tax (FBT) year.';
  const addReading = () =>
    navigation.navigate('Reading', { title: '31 March reading', hint, reading: { date } });
  return (
    <Banner
      tone="primary"
      icon="calendar-outline"
      title={hasArrived ? 'Add your 31 March reading' : 'Take a reading on 31 March'}
      message={hint}
      onPress={hasArrived ? addReading : undefined}
    />
  );
}

/** Offers to add the reading on the first day of `lease`, when `readings` begin later. */
export function DeliveryPrompt({ lease, summary, readings }) {
  const navigation = useNavigation();
  const date = lease.start_date;
  const hasLaterBaseline = summary.baseline_date !== null && !summary.is_baseline_at_start;
  if (!hasLaterBaseline || readings.some((reading) => reading.date === date)) return null;

  const hint = `Enter what the odometer showed on ${formatDate(date)}. It's usually on your delivery papers.`;
  return (
    <Banner
      tone="info"
      icon="flag-outline"
      title="Add the reading at delivery"
      message="Then we can compare your driving with your allowance."
      onPress={() =>
        navigation.navigate('Reading', { title: 'Reading at delivery', hint, reading: { date } })
      }
    />
  );
}
