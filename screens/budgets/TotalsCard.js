import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Figure from '../../components/Figure';
import useIsNarrow, { COMPACT_WIDTH, STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatWholeDollars } from '../../utils/money';
import { describeRemaining } from './budgetText';
import SpendDonut from './SpendDonut';

function describeProgress({ items, totals }, { separator, isLeaseClosed }) {
  const spendText = `${formatWholeDollars(totals.spent_ytd)} of ${formatWholeDollars(totals.annual_budget)}`;
  if (totals.elapsed_days === null || isLeaseClosed) return spendText;
  const yearLength = dayjs(items[0].year_end).diff(items[0].year_start, 'day');
  return `${spendText}${separator}day ${totals.elapsed_days} of ${yearLength}`;
}

export default function TotalsCard({ budgetList, isLeaseClosed }) {
  const isCompact = useIsNarrow(COMPACT_WIDTH);
  const isStacked = useIsNarrow(STACKED_WIDTH);
  const { remaining, spent_percent: spentPercent } = budgetList.totals;

  return (
    <Card isAccent style={[styles.card, isStacked && styles.stacked]}>
      <SpendDonut
        percent={spentPercent}
        color={spentPercent > 100 ? 'error' : 'primary'}
        size={isCompact ? 92 : 112}
      />
      <Figure
        {...describeRemaining(remaining)}
        variant={isCompact ? 'heading' : 'title'}
        note={describeProgress(budgetList, { separator: isCompact ? '\n' : ' · ', isLeaseClosed })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
