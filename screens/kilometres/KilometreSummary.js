import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import useIsNarrow from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatInteger, formatKilometres } from '../../utils/numbers';
import KilometreChart from './KilometreChart';
import { describeOutlook, describePace } from './kilometreOutlook';

const COLUMNS_MIN_WIDTH = 375;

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
