import { formatShortDate } from '../../utils/dates';
import { formatCount, formatKilometres } from '../../utils/numbers';
import { describePace } from '../kilometres/kilometreOutlook';
import { formatPeriod } from '../statements/formatPeriod';

// Each function returns {text, color?} for one tile.

export function describeBudgets({ items, totals }, lease) {
  if (items.length === 0) return { text: 'None set up yet' };
  if (lease.is_closed) return { text: 'Past spending' };
  if (totals.at_risk_count === 0) return { text: 'All on track' };
  return { text: `${totals.at_risk_count} of ${items.length} at risk`, color: 'error' };
}

export function describeClaims(balance) {
  const pendingCount = balance.pending_claims_count;
  return { text: pendingCount === 0 ? 'None in progress' : `${pendingCount} in progress` };
}

export function describeQueuedItems(queuedItems) {
  const refusedCount = queuedItems.filter((item) => item.refusalCode).length;
  if (refusedCount > 0) {
    return { text: `${formatCount(refusedCount, 'needs', 'need')} attention`, color: 'error' };
  }
  return { text: `${queuedItems.length} waiting to send`, color: 'primary' };
}

export function describeKilometres({ items, summary }) {
  if (items.length === 0) return { text: 'No readings yet' };
  if (summary.projected_annual_km === null) {
    return { text: `Last read ${formatShortDate(items[0].date)}` };
  }

  if (summary.pace_difference_km === null) {
    return { text: `${formatKilometres(summary.driven_km)} driven` };
  }
  return { text: describePace(summary.pace_difference_km).label };
}

export function describeStatements({ items }) {
  if (items.length === 0) return { text: 'None yet' };
  return { text: `${formatPeriod(items[0], { isShort: true })} is ready` };
}
