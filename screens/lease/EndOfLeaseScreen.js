import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import ListRow from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { PAY_PERIOD_NAMES } from '../../constants/payPeriods';
import { useEndOfTermQuery, useLeaseQuery } from '../../services/lease.service';
import { invalidateTopics } from '../../services/queryClient';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import ProviderContact from './ProviderContact';

const CHOICES = [
  { icon: 'key-outline', title: 'Pay it out', subtitle: 'Pay the residual and the car is yours.' },
  {
    icon: 'repeat-outline',
    title: 'Refinance',
    subtitle: 'Keep the car and lease the residual over a new term.',
  },
  {
    icon: 'pricetag-outline',
    title: 'Sell or trade in',
    subtitle: 'The sale pays the residual. You keep anything over, and cover any shortfall.',
  },
];

function describeGstBasis(includesGst) {
  if (includesGst === null) return null;
  return includesGst ? 'Includes GST' : 'Excludes GST, which is added when you pay';
}

function ResidualCard({ endOfTerm }) {
  const hasEnded = endOfTerm.days_remaining === 0;
  return (
    <Card isAccent style={styles.card}>
      <Figure
        label="Residual"
        value={formatMoney(endOfTerm.residual_amount)}
        note={describeGstBasis(endOfTerm.residual_includes_gst)}
        variant="headline"
      />
      <Divider />
      <SplitRow>
        <Figure
          label={hasEnded ? 'Term ended' : 'Lease ends'}
          value={formatDate(endOfTerm.end_date)}
        />
        {!hasEnded && (
          <Figure
            label="To go"
            value={formatCount(endOfTerm.days_remaining, 'day')}
            align="right"
          />
        )}
      </SplitRow>
    </Card>
  );
}

function SetAsideCard({ endOfTerm }) {
  const pays = formatCount(endOfTerm.remaining_pay_count, 'remaining pay');
  const gstText = endOfTerm.residual_includes_gst === false ? ', before GST' : '';
  return (
    <Card style={styles.setAside}>
      <SplitRow>
        <Figure
          label={`Set aside each ${PAY_PERIOD_NAMES[endOfTerm.pay_frequency]}`}
          value={formatMoney(endOfTerm.set_aside_per_pay)}
          variant="title"
          color="primary"
        />
        <Chip label="Estimate" />
      </SplitRow>
      <Text variant="label" color="textSecondary">
        {`Saved from your take-home pay over your ${pays}, this covers the residual${gstText}.`}
      </Text>
    </Card>
  );
}

function EndOfLeaseSkeleton() {
  return (
    <>
      <SkeletonCard isAccent height={176} />
      <SkeletonCard height={128} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

export default function EndOfLeaseScreen() {
  const endOfTermQuery = useEndOfTermQuery();
  const provider = useLeaseQuery().data?.provider;

  return (
    <Screen title="End of lease" onRefresh={() => invalidateTopics('lease')}>
      <QueryState query={endOfTermQuery} skeleton={<EndOfLeaseSkeleton />}>
        {(endOfTerm) => (
          <>
            <ResidualCard endOfTerm={endOfTerm} />
            {endOfTerm.set_aside_per_pay !== null && <SetAsideCard endOfTerm={endOfTerm} />}

            <SectionHeading>Your usual choices</SectionHeading>
            <RowGroup>
              {CHOICES.map((choice) => (
                <ListRow accessible key={choice.title} {...choice} />
              ))}
            </RowGroup>

            {provider && (
              <>
                <SectionHeading>{`Talk to ${provider.name}`}</SectionHeading>
                <Text variant="label" color="textSecondary">
                  Ask for a payout figure and the choices they offer before you decide.
                </Text>
                <ProviderContact provider={provider} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  setAside: { gap: spacing.xs },
});
