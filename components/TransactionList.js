import { useNavigation } from '@react-navigation/native';

import { getCategoryIcon } from '../constants/categoryIcons';
import { useIsFeatureOffered } from '../services/lease.service';
import { formatShortDate } from '../utils/dates';
import { convertToCents, formatMoney } from '../utils/money';
import Banner from './Banner';
import CardList from './CardList';
import ListRow from './ListRow';
import RetryBanner from './RetryBanner';
import SectionHeading from './SectionHeading';
import { SkeletonRows } from './Skeleton';

const SOURCES = {
  card: { icon: 'card-outline', name: 'Card payment' },
  claim: { icon: 'receipt-outline', name: 'Claim' },
};

function TransactionRow({ transaction, hasCategory }) {
  const navigation = useNavigation();
  const canOpenClaim = useIsFeatureOffered('claims') && transaction.claim_id !== null;
  const source = SOURCES[transaction.source];
  const isRefund = convertToCents(transaction.amount) < 0;
  const details = [formatShortDate(transaction.date), hasCategory && transaction.category_name];
  const openClaim = () => navigation.navigate('ClaimDetail', { claimId: transaction.claim_id });

  return (
    <ListRow
      accessible
      icon={hasCategory ? getCategoryIcon(transaction.category_name) : source.icon}
      tone={isRefund ? 'success' : 'neutral'}
      title={transaction.description ?? (isRefund ? 'Refund' : source.name)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatMoney(transaction.amount)}
      onPress={canOpenClaim ? openClaim : undefined}
    />
  );
}

function EmptyTransactions({ query }) {
  if (query.isPending) return <SkeletonRows rowCount={3} />;
  if (query.isLoadingError) return <RetryBanner query={query} subject="your transactions" />;
  return (
    <Banner
      icon="card-outline"
      title="No transactions yet"
      message="Card payments and paid claims appear here."
    />
  );
}

/** The pages of a transactions `query` beneath `header`. `hasCategory` names each row's category. */
export default function TransactionList({ query, header, hasCategory = false, onRefresh }) {
  return (
    <CardList
      header={
        <>
          {header}
          <SectionHeading>Transactions</SectionHeading>
        </>
      }
      sections={[{ key: 'transactions', data: query.data?.items ?? [] }]}
      renderRow={(transaction) => (
        <TransactionRow transaction={transaction} hasCategory={hasCategory} />
      )}
      emptyState={<EmptyTransactions query={query} />}
      pagedQuery={query}
      onRefresh={onRefresh}
    />
  );
}
