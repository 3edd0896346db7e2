import dayjs from 'dayjs';

import LineChart from '../../components/LineChart';
import { formatWholeDollars } from '../../utils/money';

// A projection this many times the budget crosses the budget line where its label starts.
const STEEP_PROJECTION_RATIO = 2.5;

/** Stands in for the daily points until the detail has loaded. */
function createStraightLine(budget) {
  return [
    { date: budget.year_start, amount: '0.00' },
    { date: dayjs(budget.year_start).add(budget.elapsed_days, 'day'), amount: budget.spent_ytd },
  ];
}

export default function SpendChart({ budget, isAtRisk, hasProjection }) {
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
