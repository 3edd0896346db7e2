import { useFormState } from 'react-hook-form';

import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import ErrorBanner from '../../components/ErrorBanner';
import FreshnessBanner from '../../components/FreshnessBanner';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useBudgetsQuery } from '../../services/budgets.service';

const FIELD_NAMES = {
  photo: 'photo',
  amount: 'amount',
  receiptDate: 'date',
  startReadingId: 'readings',
  endReadingId: 'readings',
  categoryId: 'category',
};

/** Names the invalid fields beside the button, since their own messages may be scrolled away. */
function InvalidFieldSummary({ control }) {
  const { errors, isSubmitted } = useFormState({ control });
  const names = new Set(Object.keys(errors).map((key) => FIELD_NAMES[key]));
  if (!isSubmitted || names.size === 0) return null;
  return (
    <Text role="alert" variant="caption" color="error" align="center">
      Check the {[...names].join(', ').replace(/, (\w+)$/, ' and $1')}.
    </Text>
  );
}

/** The frame around the fields of `claimForm`, the result of useClaimForm. */
export default function ClaimFormScreen({
  title,
  claimForm,
  submitLabel = 'Submit claim',
  isBlocked = false,
  onSubmit,
  children,
}) {
  const { form, guard, isSaving, saveError } = claimForm;
  const budgetsQuery = useBudgetsQuery();
  const footer = (
    <>
      <ErrorBanner error={saveError} />
      <InvalidFieldSummary control={form.control} />
      <Button
        label={submitLabel}
        isLoading={isSaving}
        isDisabled={isBlocked}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <FreshnessBanner query={budgetsQuery} />
      {children}
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}
