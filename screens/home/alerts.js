import { formatDate, formatShortDate, formatWeekdayDate, getToday } from '../../utils/dates';
import { formatWholeDollars } from '../../utils/money';
import { formatCount } from '../../utils/numbers';

// An alert is the props of a Banner, with a `key` and, where it opens a screen, a `route`.

const DUE_ITEMS = {
  registration: { name: 'Rego', icon: 'car-outline' },
  service: { name: 'Service', icon: 'construct-outline' },
};

function createTermAlert(lease) {
  const alert = { key: 'term', tone: 'info', icon: 'calendar-outline' };
  if (lease.is_closed) {
    const title = `This lease closed on ${formatDate(lease.closed_on)}`;
    const message = 'Its history is still here to view.';
    return { ...alert, tone: 'neutral', icon: 'archive-outline', title, message };
  }
  if (lease.start_date > getToday()) {
    const title = `Your lease starts on ${formatShortDate(lease.start_date)}`;
    return { ...alert, title, message: 'Spending and kilometres count from that day.' };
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

function describeDaysRemaining(dayCount) {
  if (dayCount < 0) return `was due ${formatCount(-dayCount, 'day')} ago`;
  if (dayCount === 0) return 'is due today';
  if (dayCount === 1) return 'is due tomorrow';
  return `is due in ${dayCount} days`;
}

function createDueAlert({ kind, due_date: dueDate, days_remaining: dayCount }) {
  const { name, icon } = DUE_ITEMS[kind];
  return {
    key: kind,
    tone: dayCount < 0 ? 'error' : 'primary',
    icon,
    title: `${name} ${describeDaysRemaining(dayCount)}`,
    message: formatWeekdayDate(dueDate),
  };
}

function createOdometerAlert(lease, readingSummary) {
  if (!lease.provider.features.includes('km') || !readingSummary?.fbt_reading_date) return null;
  return {
    key: 'odometer',
    tone: 'primary',
    icon: 'speedometer-outline',
    title: 'Add your 31 March odometer reading',
    message: 'Your provider needs it for the FBT year.',
    route: ['Kilometres'],
  };
}

/** Returns what needs the driver's attention. A closed lease has only its notice. */
export function listAlerts({ lease, budgets = [], readingSummary }) {
  if (lease.is_closed) return [createTermAlert(lease)];
  return [
    createTermAlert(lease),
    createBudgetAlert(budgets),
    ...lease.due_items.map(createDueAlert),
    createOdometerAlert(lease, readingSummary),
  ].filter(Boolean);
}
