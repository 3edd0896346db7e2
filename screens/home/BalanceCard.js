import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import BalanceAmount from '../../components/BalanceAmount';
import Button from '../../components/Button';
import Card from '../../components/Card';
import RetryBanner from '../../components/RetryBanner';
import { SkeletonCard } from '../../components/Skeleton';
import useIsNarrow, { STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';

// A six-figure amount needs the whole width of the card.
const MAX_INLINE_AMOUNT = 99_999.99;

export default function BalanceCard({ lease, balanceQuery }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow(STACKED_WIDTH);

  if (balanceQuery.isPending) return <SkeletonCard height={112} />;
  if (balanceQuery.isLoadingError)
    return <RetryBanner query={balanceQuery} subject="your balance" />;

  const canClaim = lease.provider.features.includes('claims') && !lease.is_closed;
  const isStacked = isNarrow || Math.abs(Number(balanceQuery.data.available)) > MAX_INLINE_AMOUNT;
  return (
    <Card style={[styles.card, !isStacked && styles.inline]}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
