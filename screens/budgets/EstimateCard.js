import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import Icon from '../../components/Icon';
import LiveRegion from '../../components/LiveRegion';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { PAY_PERIOD_NAMES } from '../../constants/payPeriods';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import useIsNarrow, { STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { useDeductionEstimateQuery } from '../../services/budgetRequests.service';
import { useIsOnline } from '../../stores/network.store';
import { spacing } from '../../styles/theme';
import { formatMoney, formatSignedMoney } from '../../utils/money';

const DEBOUNCE_DELAY_MS = 250;
const NO_AMOUNT = '—';

function getMissingEstimateText({ newAnnual, hasFailed, isOnline }) {
  if (!isOnline) return 'Connect to see the effect.';
  if (newAnnual === null) return 'Enter a new budget to see the effect.';
  return hasFailed ? "We couldn't work out the estimate." : 'Working it out…';
}

function Difference({ estimate }) {
  return (
    <View style={styles.difference}>
      <Text variant="headline" color="primary">
        {formatSignedMoney(estimate.est_deduction_delta)}
      </Text>
      <Text color="textSecondary">per pay</Text>
    </View>
  );
}

/** The effect on pay of `newAnnual`, an API amount that is null while the typed text is invalid. */
export default function EstimateCard({ lease, categoryId, newAnnual }) {
  const isOnline = useIsOnline();
  const isStacked = useIsNarrow(STACKED_WIDTH);
  const debouncedAnnual = useDebouncedValue(newAnnual, DEBOUNCE_DELAY_MS);
  const estimateQuery = useDeductionEstimateQuery(categoryId, debouncedAnnual);
  const estimate = newAnnual === null ? undefined : estimateQuery.data;
  const isOutdated = estimate && (estimateQuery.isPlaceholderData || debouncedAnnual !== newAnnual);
  const hasFailed = newAnnual !== null && estimateQuery.isLoadingError;
  const currentDeduction = estimate?.current_deduction ?? lease.next_deduction_amount;

  return (
    <Card isAccent style={styles.card}>
      <LiveRegion
        announcement={estimate && `${formatSignedMoney(estimate.est_deduction_delta)} per pay`}
        aria-busy={Boolean(isOutdated)}
        style={isOutdated && styles.outdated}
      >
        <Text variant="caption" color="textSecondary">
          Effect on your pay
        </Text>
        {estimate ? (
          <Difference estimate={estimate} />
        ) : (
          <View style={styles.missingEstimate}>
            <Text>{getMissingEstimateText({ newAnnual, hasFailed, isOnline })}</Text>
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          estimate, before tax effects
        </Text>
      </LiveRegion>
      {hasFailed && isOnline && (
        <Button
          isCompact
          variant="secondary"
          label="Retry"
          onPress={() => estimateQuery.refetch()}
        />
      )}
      <Divider />
      <SplitRow>
        <Figure
          label={`Each ${PAY_PERIOD_NAMES[lease.pay_frequency]} now`}
          value={currentDeduction ? formatMoney(currentDeduction) : NO_AMOUNT}
        />
        {!isStacked && <Icon name="arrow-forward" color="textSecondary" />}
        <Figure
          label="After the change"
          value={estimate ? formatMoney(estimate.new_deduction) : NO_AMOUNT}
          align="right"
          style={isOutdated && styles.outdated}
        />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // As tall as the amount, so that the form does not move when the estimate arrives.
  missingEstimate: { minHeight: 40, justifyContent: 'center' },
  outdated: { opacity: 0.5 },
});
