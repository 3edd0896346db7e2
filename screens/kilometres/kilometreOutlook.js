import { formatMonthYear, getToday } from '../../utils/dates';
import { formatKilometres } from '../../utils/numbers';

/** @typedef {import('../../services/api-types').components['schemas']} Schemas */

/**
 * Returns one sentence on where the lease will end up, as far as the readings can tell.
 * @param {Schemas['ReadingSummary']} summary
 * @param {Schemas['Lease']} lease
 */
export function describeOutlook(summary, lease) {
  const termAllowance = formatKilometres(summary.term_allowance_km);
  if (lease.is_closed) return `This lease has ended. Its allowance was ${termAllowance}.`;
  if (summary.driven_km === null) return "Add your first reading to see how you're tracking.";
  if (summary.projected_annual_km === null) {
    return summary.baseline_date < getToday()
      ? "Add today's reading to see your pace."
      : 'Add a reading on a later day to see your pace.';
  }

  const differenceKm = summary.projected_term_difference_km;
  if (differenceKm === null) {
    return `At this pace you'd drive about ${formatKilometres(summary.projected_annual_km)} a year.`;
  }
  const comparison =
    differenceKm === 0
      ? 'right on'
      : `about ${formatKilometres(Math.abs(differenceKm))} ${differenceKm > 0 ? 'over' : 'under'}`;
  return `At this pace you'll finish in ${formatMonthYear(lease.end_date)} ${comparison} your ${termAllowance} allowance.`;
}

/** Returns the props of the chip for `differenceKm`, the distance driven less the allowance. */
export function describePace(differenceKm) {
  if (differenceKm === 0) return { tone: 'success', label: 'On pace' };
  const distance = formatKilometres(Math.abs(differenceKm));
  return differenceKm > 0
    ? { tone: 'primary', label: `${distance} over pace` }
    : { tone: 'success', label: `${distance} under pace` };
}
