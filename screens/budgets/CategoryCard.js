import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import LineChart from '../../components/LineChart';
import SplitRow from '../../components/SplitRow';
import useIsNarrow, { COMPACT_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatWholeDollars } from '../../utils/money';
import { describeRemaining, RISK_LABEL } from './budgetText';

// A projection this many times the budget crosses the budget line where its label starts.
const STEEP_PROJECTION_RATIO = 2.5;

/** Stands in for the daily points until the detail has loaded. */
function createStraightLine(budget) {
  return [
    { date: budget.year_start, amount: '0.00' },
    { date: dayjs(budget.year_start).add(budget.elapsed_days, 'day'), amount: budget.spent_ytd },
  ];
}

function SpendChart({ budget, isAtRisk, hasProjection }) {
  const color = isAtRisk ? 'error' : 'primary';
  const budgetText = formatWholeDollars(budget.annual_budget);
  const spendPoints = (budget.points ?? createStraightLine(budget)).map(({ date, amount }) => ({
    date,
    value: Number(amount),
  }));
  const budgetPoints = [budget.year_start, budget.year_end].map((date) => ({
    date,
    value: Number(budget.annual_budget),
  }));
  const yearEndPoint = { date: budget.year_end, value: Number(budget.projected_annual_spend) };
  const projectionPoints =
    hasProjection && budget.cost_type === 'recurring' ? [spendPoints.at(-1), yearEndPoint] : [];
  const isSteep = yearEndPoint.value > STEEP_PROJECTION_RATIO * Number(budget.annual_budget);

  return (
    <LineChart
      summary={
        `Chart of this lease year: ${formatWholeDollars(budget.spent_ytd)} spent so far, ` +
        (hasProjection ? `heading for ${formatWholeDollars(budget.projected_annual_spend)} ` : '') +
        `against a budget of ${budgetText}.`
      }
      startDate={budget.year_start}
      endDate={budget.year_end}
      series={[
        {
          variant: 'reference',
          color: 'textSecondary',
          points: budgetPoints,
          label: `Budget ${budgetText}`,
          labelSide: isSteep ? 'right' : 'left',
        },
        { variant: 'projection', color, points: projectionPoints },
        { variant: 'actual', color, points: spendPoints },
      ]}
    />
  );
}

export default function CategoryCard({ budget, isLeaseClosed }) {
  const isAtRisk = budget.over_budget_risk && !isLeaseClosed;
  const isCompact = useIsNarrow(COMPACT_WIDTH);
  return (
    <Card isAccent style={styles.card}>
      <SplitRow>
        <Figure {...describeRemaining(budget.remaining)} variant="title" />
        {isAtRisk && <Chip tone="error" icon="trending-up" label={RISK_LABEL} />}
      </SplitRow>
      <SpendChart budget={budget} isAtRisk={isAtRisk} hasProjection={!isLeaseClosed} />
      <Divider />
      <SplitRow>
        <Figure label="Spent" value={formatWholeDollars(budget.spent_ytd)} />
        <Figure
          label="Budget"
          value={formatWholeDollars(budget.annual_budget)}
          align={isLeaseClosed ? 'right' : 'left'}
        />
        {!isLeaseClosed && (
          <Figure
            label="Projected"
            value={formatWholeDollars(budget.projected_annual_spend)}
            color={isAtRisk ? 'error' : 'text'}
            align={isCompact ? 'left' : 'right'}
          />
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
