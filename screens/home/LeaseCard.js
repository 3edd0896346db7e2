import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import Icon from '../../components/Icon';
import LeaseSwitcher from '../../components/LeaseSwitcher';
import ProgressBar from '../../components/ProgressBar';
import RegoPlate from '../../components/RegoPlate';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsNarrow, { STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatDate, formatMonthYear, formatWeekdayDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';

const MAX_INLINE_VEHICLE_LENGTH = 40;

function NextDeduction({ lease }) {
  if (lease.next_deduction_date === null) {
    return <Figure label="Next deduction" value="None" note="No deductions remain" />;
  }
  const date = formatWeekdayDate(lease.next_deduction_date);
  return (
    <Figure
      label="Next deduction"
      value={formatMoney(lease.next_deduction_amount)}
      note={`${lease.is_next_deduction_estimated ? `Expected ${date}` : date} · ${lease.pay_frequency}`}
    />
  );
}

function Residual({ lease, align }) {
  const navigation = useNavigation();
  const amount = formatMoney(lease.residual_amount);
  if (lease.is_closed) return <Figure label="Residual" value={amount} align={align} />;

  const dueText = `Due ${formatMonthYear(lease.end_date)}`;
  return (
    <Touchable
      aria-label={`Residual ${amount}. ${dueText}`}
      onPress={() => navigation.navigate('EndOfLease')}
      style={align === 'right' && styles.alignedRight}
    >
      <Text variant="caption" color="textSecondary">
        Residual
      </Text>
      <Text variant="figure">{amount}</Text>
      <View style={styles.dueRow}>
        <Text variant="caption" color="textSecondary">
          {dueText}
        </Text>
        <Icon name="chevron-forward" size={13} color="textSecondary" style={styles.chevron} />
      </View>
    </Touchable>
  );
}

function TermProgress({ lease }) {
  if (lease.is_closed) {
    return (
      <Text variant="caption" color="textSecondary">
        {`${formatDate(lease.start_date)} to ${formatDate(lease.closed_on)}`}
      </Text>
    );
  }
  return (
    <View style={styles.term}>
      <ProgressBar label="Lease term" percent={lease.term_progress_percent} />
      <SplitRow>
        <Text variant="labelStrong">{`${formatCount(lease.months_remaining, 'month')} to go`}</Text>
        <Text variant="caption" color="textSecondary">
          {`${lease.term_progress_percent}% of ${formatCount(lease.term_months, 'month')}`}
        </Text>
      </SplitRow>
    </View>
  );
}

export default function LeaseCard({ lease }) {
  const isStacked = useIsNarrow(STACKED_WIDTH);
  const hasLongName = lease.vehicle.length > MAX_INLINE_VEHICLE_LENGTH;
  return (
    <Card isAccent style={styles.card}>
      <View style={[styles.vehicleRow, (isStacked || hasLongName) && styles.stacked]}>
        <View accessible style={styles.vehicle}>
          <Text variant="subheading">{lease.vehicle}</Text>
          <Text variant="caption" color="textSecondary">
            {lease.provider.name}
          </Text>
        </View>
        <LeaseSwitcher fallback={<RegoPlate rego={lease.rego} />} />
      </View>
      <Divider />
      <View style={[styles.figureRow, isStacked && styles.stacked]}>
        <NextDeduction lease={lease} />
        <Residual lease={lease} align={isStacked ? 'left' : 'right'} />
      </View>
      <TermProgress lease={lease} />
    </Card>
  );
}

const row = { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm };

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  vehicleRow: { ...row, alignItems: 'center' },
  vehicle: { flexShrink: 1 },
  figureRow: row,
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  alignedRight: { alignItems: 'flex-end' },
  dueRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  chevron: { marginRight: -3 },
  term: { gap: spacing.xs },
});
