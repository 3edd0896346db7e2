import { useState } from 'react';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { showErrorToast, showSuccessToast } from '../../components/Toasts';
import { useWithdrawClaimMutation } from '../../services/claims.service';
import { getErrorMessage } from '../../services/errorMessages';
import { formatMoney } from '../../utils/money';

export default function WithdrawButton({ claim }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawClaimMutation(claim.id);

  // The outcome is a toast, because this button unmounts as soon as the claim's state changes.
  async function withdrawClaim() {
    try {
      await withdrawal.mutateAsync();
      showSuccessToast('Claim withdrawn');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button variant="destructive" label="Withdraw claim" onPress={() => setIsConfirming(true)} />
      <Dialog
        isDestructive
        isVisible={isConfirming}
        icon="arrow-undo-outline"
        title="Withdraw this claim?"
        message={`You won't be paid the ${formatMoney(claim.amount)}. You can claim it again later.`}
        confirmLabel="Yes, withdraw"
        isLoading={withdrawal.isPending}
        onConfirm={withdrawClaim}
        dismissLabel="Keep claim"
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
