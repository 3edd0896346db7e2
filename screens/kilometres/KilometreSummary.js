import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import LineChart from '../../components/LineChart';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import useIsNarrow from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatInteger, formatKilometres } from '../../utils/numbers';
import { describeOutlook, describePace } from './kilometreOutlook';

const COLUMNS_MIN_WIDTH = 375;

/** The whole term against its allowance, or only the readings when earlier distance is unknown. */
function KilometreChart({ summary, lease }) {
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

function DrivenFigure({ summary }) {
  if (summary.driven_km === null) {
    return <Figure label="Driven so far" variant="heading" value="No readings yet" />;
  }
  const label = summary.is_baseline_at_start
    ? 'Driven so far'
    : `Driven since ${formatDate(summary.baseline_date)}`;
  return <Figure label={label} variant="title" value={formatKilometres(summary.driven_km)} />;
}

/** Three columns, or three lines where the columns would not fit. */
function AllowanceFigures({ summary }) {
  const isStacked = useIsNarrow(COLUMNS_MIN_WIDTH);
  const projectedKm = summary.projected_annual_km;
  const figures = [
    { label: 'Allowed to date', value: formatInteger(summary.allowance_to_date_km) },
    { label: 'Allowed a year', value: formatInteger(summary.annual_km_allowance) },
    {
      label: 'Projected a year',
      value: projectedKm === null ? 'Not yet' : formatInteger(projectedKm),
      color: projectedKm === null ? 'textSecondary' : 'text',
      align: 'right',
    },
  ];

  if (!isStacked) {
    return (
      <SplitRow>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </SplitRow>
    );
  }
  return figures.map(({ label, value, color }) => (
    <SplitRow key={label} accessible>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="button" color={color}>
        {value}
      </Text>
    </SplitRow>
  ));
}

/** The kilometre figures of `lease`, their chart and the sentence on where they lead. */
export default function KilometreSummary({ summary, lease }) {
  const hasPace = summary.projected_annual_km !== null && summary.pace_difference_km !== null;
  return (
    <>
      <Card isAccent style={styles.card}>
        <SplitRow>
          <DrivenFigure summary={summary} />
          {hasPace && <Chip {...describePace(summary.pace_difference_km)} />}
        </SplitRow>
        <KilometreChart summary={summary} lease={lease} />
        <Divider style={styles.divider} />
        <AllowanceFigures summary={summary} />
      </Card>
      <Text variant="label" color="textSecondary">
        {describeOutlook(summary, lease)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  divider: { marginVertical: spacing.sm },
});
