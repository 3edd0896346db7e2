import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatInteger, formatKilometres } from '../../utils/numbers';
import ClaimChip from './ClaimChip';

/** The amount, state and fields of `claim`. A home charging claim queued offline has no amount. */
export default function ClaimSummary({ claim }) {
  const isHomeCharging = claim.kind === 'home_charging';
  return (
    <Card isAccent style={styles.card}>
      <SplitRow>
        <Text variant="headline">
          {claim.amount ? formatMoney(claim.amount) : formatKilometres(claim.distance_km)}
        </Text>
        <ClaimChip claim={claim} />
      </SplitRow>
      <Divider />
      <SplitRow style={styles.fields}>
        <Figure
          label="Category"
          variant="bodyStrong"
          value={claim.category_name}
          style={styles.category}
        />
        <Figure
          label={isHomeCharging ? 'Last reading' : 'Receipt date'}
          variant="bodyStrong"
          align="right"
          value={formatDate(claim.receipt_date)}
        />
      </SplitRow>
      {isHomeCharging && (
        <SplitRow>
          <Figure
            label="Odometer"
            variant="bodyStrong"
            value={`${formatInteger(claim.start_km)} to ${formatInteger(claim.end_km)}`}
          />
          <Figure
            label="Distance"
            variant="bodyStrong"
            align="right"
            value={formatKilometres(claim.distance_km)}
          />
        </SplitRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fields: { alignItems: 'flex-start' },
  category: { flexGrow: 1, flexBasis: 120 },
});
