import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Chip from '../../components/Chip';
import RetryBanner from '../../components/RetryBanner';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { SkeletonRows } from '../../components/Skeleton';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';
import { formatBudget } from './budgetText';

const STATE_CHIPS = {
  pending: { label: 'Pending', tone: 'info', icon: 'time-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark' },
  declined: { label: 'Declined', tone: 'error', icon: 'close' },
};

function RequestRow({ request, providerName }) {
  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <Text variant="bodyStrong">{`${formatBudget(request.new_annual)} a year`}</Text>
        <Chip {...STATE_CHIPS[request.state]} />
      </SplitRow>
      <Text variant="caption" color="textSecondary">
        {`${formatDate(request.created_at)} · about ${formatSignedMoney(request.est_deduction_delta)} per pay`}
      </Text>
      {Boolean(request.note) && (
        <Text variant="label" color="textSecondary">{`You: ${request.note}`}</Text>
      )}
      {Boolean(request.reason) && (
        <Text variant="label">{`${providerName}: ${request.reason}`}</Text>
      )}
    </View>
  );
}

/** The requests in `query`, or nothing when there are none. */
export default function RequestHistory({ query, title, providerName }) {
  if (query.isPending) return <SkeletonRows rowCount={1} />;
  if (query.isLoadingError) return <RetryBanner query={query} subject="your earlier requests" />;
  if (query.data.items.length === 0) return null;

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <RowGroup>
        {query.data.items.map((request) => (
          <RequestRow key={request.id} request={request} providerName={providerName} />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          variant="link"
          label="Show older requests"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
});
