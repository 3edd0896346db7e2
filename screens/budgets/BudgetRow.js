import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import IconDisc from '../../components/IconDisc';
import ProgressBar from '../../components/ProgressBar';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { getCategoryIcon } from '../../constants/categoryIcons';
import useIsNarrow, { STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatWholeDollars } from '../../utils/money';
import { RISK_LABEL, splitRemaining } from './budgetText';

/** A closed lease spends no more, so its row has no projection, risk or pace. */
export default function BudgetRow({ budget, isLeaseClosed, onPress }) {
  const { name } = budget;
  const isAtRisk = budget.over_budget_risk && !isLeaseClosed;
  const hasPace = budget.cost_type === 'recurring' && !isLeaseClosed;
  const isStacked = useIsNarrow(STACKED_WIDTH);
  const tone = isAtRisk ? 'error' : 'primary';
  const { amount, isOver } = splitRemaining(budget.remaining);
  const remainingText = `${formatWholeDollars(amount)} ${isOver ? 'over' : 'left'}`;
  const spendText = `${formatWholeDollars(budget.spent_ytd)} of ${formatWholeDollars(budget.annual_budget)}`;
  const projectionText = isLeaseClosed
    ? null
    : `Projected ${formatWholeDollars(budget.projected_annual_spend)}`;
  const spokenParts = [
    name,
    isAtRisk && RISK_LABEL,
    `Spent ${spendText}`,
    remainingText,
    projectionText,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.summary}>
        <IconDisc icon={getCategoryIcon(name)} tone={tone} />
        <View style={styles.lines}>
          <View style={isStacked ? styles.stackedTitleLine : styles.titleLine}>
            <View style={styles.title}>
              <Text variant="bodyStrong" style={styles.name}>
                {name}
              </Text>
              {isAtRisk && <Chip tone="error" label={RISK_LABEL} style={styles.chip} />}
            </View>
            <Text variant="bodyStrong" style={!isStacked && styles.remaining}>
              {remainingText}
            </Text>
          </View>
          <SplitRow style={styles.details}>
            <Text variant="caption" color="textSecondary">
              {spendText}
            </Text>
            <Text variant="caption" color={isAtRisk ? 'error' : 'textSecondary'}>
              {projectionText}
            </Text>
          </SplitRow>
        </View>
      </View>
      <ProgressBar
        label={`${name} budget spent`}
        percent={budget.spent_percent}
        // A yearly bill has no pace to compare with the calendar.
        markerPercent={hasPace ? budget.year_elapsed_percent : undefined}
        color={tone}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  stackedTitleLine: { gap: 2 },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  chip: { flexShrink: 1, paddingVertical: 2 },
  remaining: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
  details: { rowGap: 0 },
});
