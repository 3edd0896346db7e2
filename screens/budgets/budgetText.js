import { formatShortDate } from '../../utils/dates';
import { convertToCents, formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';

export const RISK_LABEL = 'Over-budget risk';

/** Formats an exact amount, without cents when it has none: "$2,600", "$2,600.50". */
export function formatBudget(amount) {
  return formatMoney(amount).replace(/\.00$/, '');
}

/** Splits what remains of a budget into its size and whether it has been overspent. */
export function splitRemaining(remaining) {
  return { amount: remaining.replace('-', ''), isOver: convertToCents(remaining) < 0 };
}

/** Returns the label and value of the headline Figure for what remains of a budget. */
export function describeRemaining(remaining) {
  const { amount, isOver } = splitRemaining(remaining);
  return {
    label: isOver ? 'Over budget this lease year' : 'Left this lease year',
    value: formatMoney(amount),
    color: isOver ? 'error' : 'text',
  };
}

function describeRule(budget) {
  switch (budget.risk_reason) {
    case 'over_budget':
      return "You've spent more than this year's budget.";
    case 'spend_threshold':
      return "You've spent at least 90% of this year's budget.";
    case 'projection':
      return 'Your projected spending is more than 10% over budget.';
    default:
      return null;
  }
}

function describePace(budget) {
  if (budget.cost_type === 'annual') return 'This cost is paid in one bill a year.';
  if (convertToCents(budget.spent_ytd) <= 0) return 'Nothing spent yet this lease year.';
  if (budget.depletion_date) {
    return `At this pace, this budget runs out around ${formatShortDate(budget.depletion_date)}.`;
  }
  return budget.over_budget_risk ? null : 'At this pace, this budget lasts the lease year.';
}

function describeEarlyProjection(budget) {
  const isProjected = budget.cost_type === 'recurring' && convertToCents(budget.spent_ytd) > 0;
  if (!budget.is_early_projection || !isProjected) return null;
  const days = formatCount(budget.elapsed_days, 'day');
  return `The projection is based on only ${days}, so it may change a lot.`;
}

/** Says which risk rule fired, where the budget is heading and how far to trust the projection. */
export function describeOutlook(budget) {
  const sentences = [describeRule(budget), describePace(budget), describeEarlyProjection(budget)];
  return sentences.filter(Boolean).join(' ');
}
