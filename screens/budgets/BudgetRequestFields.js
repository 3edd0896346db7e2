import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import AmountField from '../../components/AmountField';
import Pill from '../../components/Pill';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { spacing } from '../../styles/theme';
import { parseAmount } from '../../utils/money';
import { formatInteger } from '../../utils/numbers';
import { formatBudget } from './budgetText';
import EstimateCard from './EstimateCard';
import { validateNewAnnual } from './validateNewAnnual';

const MAX_NOTE_LENGTH = 1000;

export default function BudgetRequestFields({ form, budget, lease }) {
  const { control, setValue } = form;
  const amountText = useWatch({ control, name: 'amount' });
  const validateAmount = (text) => validateNewAnnual(text, budget.annual_budget);
  const suggestion = budget.suggested_annual_budget;

  function fillSuggestion() {
    setValue('amount', formatInteger(Number(suggestion)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        rules={{ validate: validateAmount }}
        label="New yearly budget"
        variant="title"
      />
      <SplitRow style={styles.shortcuts}>
        {suggestion !== null && (
          <Pill
            icon="trending-up"
            label={`Match my spending: ${formatBudget(suggestion)}`}
            onPress={fillSuggestion}
            style={styles.pill}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {`Now ${formatBudget(budget.annual_budget)}`}
        </Text>
      </SplitRow>
      <EstimateCard
        lease={lease}
        categoryId={budget.id}
        newAnnual={validateAmount(amountText) ? null : parseAmount(amountText)}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label="Note for your provider (optional)"
        maxLength={MAX_NOTE_LENGTH}
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { justifyContent: 'flex-start' },
  // The touch target is taller than the pill that it draws.
  pill: { marginVertical: -spacing.xs },
});
