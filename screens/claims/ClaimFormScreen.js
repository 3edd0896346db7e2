import { useFormState } from 'react-hook-form';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import ErrorBanner from '../../components/ErrorBanner';
import FreshnessBanner from '../../components/FreshnessBanner';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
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

/** Sits beside the button, so that it is seen before Submit. With the keyboard up, one line. */
function DuplicateBanner({ message }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Banner
      isAnnounced
      tone="primary"
      icon="copy-outline"
      title="Possible duplicate"
      message={isKeyboardVisible ? null : message}
    />
  );
}

/** The frame around the fields of `claimForm`, the result of useClaimForm. */
export default function ClaimFormScreen({
  title,
  claimForm,
  duplicateWarning,
  isBlocked = false,
  onSubmit,
  children,
}) {
  const { form, guard, isSaving, saveError } = claimForm;
  const budgetsQuery = useBudgetsQuery();
  const footer = (
    <>
      {duplicateWarning && <DuplicateBanner message={duplicateWarning} />}
      <ErrorBanner error={saveError} />
      <InvalidFieldSummary control={form.control} />
      <Button
        label={duplicateWarning ? 'Submit anyway' : 'Submit claim'}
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
