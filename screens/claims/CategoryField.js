import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../components/FieldError';
import PillGroup from '../../components/PillGroup';
import Text from '../../components/Text';
import { getCategoryIcon } from '../../constants/categoryIcons';
import { spacing } from '../../styles/theme';

/** The `categoryId` field of a claim form: one of `budgets`. */
export default function CategoryField({ control, budgets }) {
  const { field, fieldState } = useController({
    control,
    name: 'categoryId',
    rules: { validate: (value) => budgets.some(({ id }) => id === value) || 'Choose a category.' },
  });
  const options = budgets.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: getCategoryIcon(name),
  }));

  return (
    <View>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        Category
      </Text>
      <PillGroup label="Category" options={options} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginVertical: spacing.xs },
});
