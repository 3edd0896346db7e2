import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ErrorBanner from '../../components/ErrorBanner';
import Figure from '../../components/Figure';
import { SkeletonCard } from '../../components/Skeleton';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { spacing } from '../../styles/theme';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatKilometres } from '../../utils/numbers';

/** The server's amount for `distanceKm`, from `query`, with a line for each rate that applies. */
export default function HomeChargingEstimate({ query, distanceKm }) {
  if (query.error?.isTransient === false) return <ErrorBanner error={query.error} />;
  if (query.isPending) return <SkeletonCard isAccent height={152} />;
  if (!query.data) {
    return (
      <Card isAccent>
        <Figure
          label="Distance to claim"
          variant="headline"
          value={formatKilometres(distanceKm)}
          note="The amount is worked out when your claim is sent."
        />
      </Card>
    );
  }

  return (
    <Card isAccent style={styles.card}>
      <Figure
        label="You can claim"
        variant="headline"
        color="primary"
        value={formatMoney(query.data.amount)}
        note={`For ${formatKilometres(distanceKm)}, at your provider's rate`}
      />
      <Divider />
      {query.data.segments.map((segment) => (
        <SplitRow key={segment.start_date}>
          <Text variant="caption" color="textSecondary">
            From {formatShortDate(segment.start_date)}
          </Text>
          <Text variant="caption">
            {formatKilometres(segment.distance_km)} at {segment.cents_per_km}c
          </Text>
        </SplitRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
