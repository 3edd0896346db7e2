import { useNavigation } from '@react-navigation/native';

import BalanceAmount from '../../components/BalanceAmount';
import Button from '../../components/Button';
import Card from '../../components/Card';
import RetryBanner from '../../components/RetryBanner';
import { SkeletonCard } from '../../components/Skeleton';
import SplitRow from '../../components/SplitRow';

export default function BalanceCard({ lease, balanceQuery }) {
  const navigation = useNavigation();

  if (balanceQuery.isPending) return <SkeletonCard height={112} />;
  if (balanceQuery.isLoadingError)
    return <RetryBanner query={balanceQuery} subject="your balance" />;

  const canClaim = lease.provider.features.includes('claims') && !lease.is_closed;
  return (
    <Card>
      <SplitRow>
        <BalanceAmount balance={balanceQuery.data} onPress={() => navigation.navigate('Balance')} />
        {canClaim && (
          <Button
            isCompact
            icon="camera"
            label="Claim"
            aria-label="Claim a receipt"
            onPress={() => navigation.navigate('NewClaim')}
          />
        )}
      </SplitRow>
    </Card>
  );
}
