import { useWatch } from 'react-hook-form';

import AmountField from '../../components/AmountField';
import DateField from '../../components/DateField';
import { getToday } from '../../utils/dates';
import { parseAmount } from '../../utils/money';
import CategoryField from './CategoryField';
import ClaimFormGate from './ClaimFormGate';
import ClaimFormScreen from './ClaimFormScreen';
import ClaimImpact from './ClaimImpact';
import { getEarliestReceiptDate, validateAmount, validateReceiptDate } from './claimRules';
import PhotoField from './PhotoField';
import ReceiptReaderStatus from './ReceiptReaderStatus';
import useClaimForm from './useClaimForm';
import useDuplicateWarning from './useDuplicateWarning';
import useReceiptReader from './useReceiptReader';

const TITLE = 'New claim';

function ReceiptForm({ lease, budgets, draft }) {
  const claimForm = useClaimForm({
    kind: 'receipt',
    leaseId: lease.id,
    defaultValues: { amount: '', receiptDate: '', categoryId: '' },
  });
  const { form, claimId } = claimForm;
  const { control } = form;
  const readerOutcome = useReceiptReader(form, {
    leaseId: lease.id,
    knownFileName: draft?.values.photo?.fileName,
  });

  const { photo, amount: amountText, receiptDate, categoryId } = useWatch({ control });
  const amount = validateAmount(amountText) ? null : parseAmount(amountText);
  const budget = budgets.find(({ id }) => id === categoryId);
  const duplicateWarning = useDuplicateWarning({
    claimId,
    leaseId: lease.id,
    imageKey: photo?.imageKey,
    amount,
    receiptDate,
  });

  function submitClaim() {
    const figures = { amount, receipt_date: receiptDate };
    claimForm.saveClaim({
      body: { ...figures, category_id: budget.id },
      preview: { ...figures, category_name: budget.name },
    });
  }

  return (
    <ClaimFormScreen
      title={TITLE}
      claimForm={claimForm}
      duplicateWarning={duplicateWarning}
      onSubmit={submitClaim}
    >
      <PhotoField
        control={control}
        title="Receipt"
        hint="Lay it flat, with the total and the date in view."
        getDraft={claimForm.getDraft}
      />
      {readerOutcome && <ReceiptReaderStatus outcome={readerOutcome} />}
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        rules={{ validate: validateAmount }}
      />
      <DateField
        control={control}
        name="receiptDate"
        label="Receipt date"
        minDate={getEarliestReceiptDate()}
        maxDate={getToday()}
        rules={{ validate: validateReceiptDate }}
      />
      <CategoryField control={control} budgets={budgets} />
      <ClaimImpact amount={amount} budget={budget} />
    </ClaimFormScreen>
  );
}

/** `route.params.draft`, a ClaimDraft, fills the form for an edit, a copy or a recovery. */
export default function NewClaimScreen({ route }) {
  return (
    <ClaimFormGate title={TITLE}>
      {({ lease, budgets }) => (
        <ReceiptForm key={lease.id} lease={lease} budgets={budgets} draft={route.params?.draft} />
      )}
    </ClaimFormGate>
  );
}
