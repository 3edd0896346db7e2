import { formatDate, formatShortDate, getToday } from '../../utils/dates';
import { formatWholeDollars } from '../../utils/money';

// An alert is the props of a Banner, with a `key` and, where it opens a screen, a `route`.

function createTermAlert(lease) {
  const alert = { key: 'term', tone: 'info', icon: 'calendar-outline' };
  if (lease.is_closed) {
    const title = `This lease closed on ${formatDate(lease.closed_on)}`;
    const message = 'Its history is still here to view.';
    return { ...alert, tone: 'neutral', icon: 'archive-outline', title, message };
  }
  if (lease.start_date > getToday()) {
    const title = `Your lease starts on ${formatShortDate(lease.start_date)}`;
    return { ...alert, title, message: 'Your figures count from that day.' };
  }
  if (lease.months_remaining === 0) {
    const title = `Your term ended on ${formatShortDate(lease.end_date)}`;
    return {
      ...alert,
      title,
      message: 'See your choices for the residual.',
      route: ['EndOfLease'],
    };
  }
  return null;
}

function describeRisk({ name, risk_reason: riskReason, ...budget }) {
  const ofBudget = `of ${formatWholeDollars(budget.annual_budget)}`;
  if (riskReason === 'projection') {
    const projection = formatWholeDollars(budget.projected_annual_spend);
    return {
      title: `${name} is heading over budget`,
      message: `On track for ${projection} ${ofBudget}`,
    };
  }
  return {
    title: `${name} is ${riskReason === 'over_budget' ? 'over budget' : 'close to its budget'}`,
    message: `${formatWholeDollars(budget.spent_ytd)} ${ofBudget} spent`,
  };
}

/** Several budgets at risk share one alert. */
function createBudgetAlert(budgets) {
  const budgetsAtRisk = budgets.filter((budget) => budget.over_budget_risk);
  if (budgetsAtRisk.length === 0) return null;

  const alert = { key: 'budgets', tone: 'error', icon: 'trending-up' };
  if (budgetsAtRisk.length === 1) {
    const [budget] = budgetsAtRisk;
    return {
      ...alert,
      ...describeRisk(budget),
      route: ['CategoryDetail', { categoryId: budget.id }],
    };
  }
  return {
    ...alert,
    title: `${budgetsAtRisk.length} budgets are at risk`,
    message: budgetsAtRisk.map(({ name }) => name).join(', '),
    route: ['Budgets'],
  };
}

function createOdometerAlert(lease, readingSummary) {
  if (!lease.provider.features.includes('km') || !readingSummary?.fbt_reading_date) return null;
  return {
    key: 'odometer',
    tone: 'primary',
    icon: 'speedometer-outline',
    title: '31 March odometer reading',
    message: 'Add it for the end of the FBT year.',
    route: ['Kilometres'],
  };
}

/** Returns what needs the driver's attention. A closed lease has only its notice. */
export function listAlerts({ lease, budgets = [], readingSummary }) {
  if (lease.is_closed) return [createTermAlert(lease)];
  return [
    createTermAlert(lease),
    createBudgetAlert(budgets),
    createOdometerAlert(lease, readingSummary),
  ].filter(Boolean);
}
