import Banner from '../../components/Banner';
import Text from '../../components/Text';
import { useBalanceQuery } from '../../services/balance.service';
import { useIsBalanceHidden } from '../../stores/balanceVisibility.store';
import { convertFromCents, convertToCents, formatMoney } from '../../utils/money';

const formatCents = (cents) => formatMoney(convertFromCents(cents));

function describeBudgetImpact(budget, amountCents) {
  const leftCents = convertToCents(budget.remaining) - amountCents;
  return leftCents >= 0
    ? `Leaves ${formatCents(leftCents)} in ${budget.name} this lease year.`
    : `Takes ${budget.name} ${formatCents(-leftCents)} over budget this lease year.`;
}

/** What a claim for `amount` leaves in `budget`, once one is chosen, and in the balance. */
export default function ClaimImpact({ amount, budget }) {
  const balance = useBalanceQuery().data;
  const isBalanceHidden = useIsBalanceHidden();
  if (!amount) return null;

  const amountCents = convertToCents(amount);
  const available = balance?.available_after_pending;
  const leftCents = available ? convertToCents(available) - amountCents : null;
  const pendingText = balance?.pending_claims_count > 0 ? ' after pending claims' : '';
  const availableText = available && !isBalanceHidden ? ` of ${formatMoney(available)}` : '';
  const sentences = [
    budget && describeBudgetImpact(budget, amountCents),
    available &&
      !isBalanceHidden &&
      leftCents >= 0 &&
      `Your balance would be ${formatCents(leftCents)}${pendingText}.`,
  ].filter(Boolean);

  return (
    <>
      {sentences.length > 0 && (
        <Text variant="label" color="textSecondary">
          {sentences.join(' ')}
        </Text>
      )}
      {leftCents < 0 && (
        <Banner
          tone="primary"
          icon="hourglass-outline"
          message={`This is more than your balance${availableText}${pendingText}. You can still submit it, but payment may wait for funds.`}
        />
      )}
    </>
  );
}
