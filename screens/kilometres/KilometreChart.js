import LineChart from '../../components/LineChart';
import { formatDate } from '../../utils/dates';
import { formatKilometres } from '../../utils/numbers';

/** The whole term against its allowance, or only the readings when earlier distance is unknown. */
export default function KilometreChart({ summary, lease }) {
  const points = summary.points.map(({ date, driven_km: value }) => ({ date, value }));
  const actual = { variant: 'actual', color: 'primary', points };
  const drivenText = `Chart of ${formatKilometres(summary.driven_km ?? 0)} driven`;

  if (points.length > 0 && !summary.is_baseline_at_start) {
    if (points.length === 1) return null;
    return (
      <LineChart
        summary={`${drivenText} since ${formatDate(summary.baseline_date)}.`}
        startDate={summary.baseline_date}
        endDate={points.at(-1).date}
        series={[actual]}
        height={96}
      />
    );
  }

  const allowancePoints = [
    { date: lease.start_date, value: 0 },
    { date: lease.end_date, value: summary.term_allowance_km },
  ];
  const hasProjection =
    summary.projected_term_km !== null && !lease.is_closed && points.at(-1).date < lease.end_date;
  const projectedPoints = hasProjection
    ? [points.at(-1), { date: lease.end_date, value: summary.projected_term_km }]
    : [];
  return (
    <LineChart
      summary={`${drivenText}, against ${formatKilometres(summary.term_allowance_km)} allowed over the lease.`}
      startDate={lease.start_date}
      endDate={points.at(-1)?.date > lease.end_date ? points.at(-1).date : lease.end_date}
      series={[
        {
          variant: 'reference',
          color: 'textSecondary',
          label: 'Allowance',
          points: allowancePoints,
        },
        { variant: 'projection', color: 'primary', points: projectedPoints },
        actual,
      ]}
      height={120}
    />
  );
}
