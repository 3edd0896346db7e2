import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import FieldError from '../../components/FieldError';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useIsNarrow from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { getToday } from '../../utils/dates';
import { formatInteger, formatKilometres, parseKilometres } from '../../utils/numbers';
import {
  findNeighbours,
  findReadingWarning,
  validateKilometres,
  validateReadingDate,
} from './readingRules';

const SIDE_BY_SIDE_MIN_WIDTH = 360;

function describeExpectedValue({ previous, replaced, next }) {
  const earlierReading = replaced ?? previous;
  if (earlierReading) return `${formatInteger(earlierReading.reading_km)} or more`;
  return next ? `${formatInteger(next.reading_km)} or less` : 'Whole km';
}

/**
 * The `kilometres` and `date` fields of `form`, checked against `readings` (from mergeReadings),
 * and the Save button. `onSave` gets {reading_km, date}; `mutation` is the one that it starts.
 */
export default function ReadingForm({ form, lease, readings, mutation, onSave }) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const { kilometres, date } = useWatch({ control });
  const [confirmation, setConfirmation] = useState(null);
  const isStacked = useIsNarrow(SIDE_BY_SIDE_MIN_WIDTH);
  const fieldStyle = !isStacked && styles.halfWidth;
  const neighbours = findNeighbours(date, readings);

  function checkReading(values) {
    Keyboard.dismiss();
    const reading = { reading_km: parseKilometres(values.kilometres), date: values.date };
    const warning = findReadingWarning(reading, readings);
    if (warning) setConfirmation({ ...warning, reading });
    else onSave(reading);
  }

  function confirmReading() {
    setConfirmation(null);
    onSave(confirmation.reading);
  }

  return (
    <>
      <View>
        <View style={[styles.fields, !isStacked && styles.sideBySide]}>
          <TextField
            control={control}
            name="kilometres"
            label="Odometer (km)"
            placeholder={describeExpectedValue(neighbours)}
            inputMode="numeric"
            maxLength={9}
            hasErrorMessage={false}
            rules={{ validate: (text, values) => validateKilometres(text, values.date, readings) }}
            style={fieldStyle}
          />
          <DateField
            control={control}
            name="date"
            label="Date"
            minDate={lease.start_date}
            maxDate={getToday()}
            hasErrorMessage={false}
            rules={{
              validate: (value) => validateReadingDate(value, lease.start_date, readings),
              deps: 'kilometres',
            }}
            style={fieldStyle}
          />
        </View>
        <FieldError message={errors.date?.message ?? errors.kilometres?.message} />
      </View>
      {kilometres !== '' && neighbours.replaced && !neighbours.replaced.is_start && (
        <Text variant="caption" color="textSecondary">
          This replaces {formatKilometres(neighbours.replaced.reading_km)} on the same date.
        </Text>
      )}
      <ErrorBanner error={mutation.error} />
      <Button
        label="Save reading"
        isLoading={mutation.isPending}
        onPress={form.handleSubmit(checkReading)}
      />
      <Dialog
        isVisible={confirmation !== null}
        icon="speedometer-outline"
        title={confirmation?.title}
        message={confirmation?.message}
        confirmLabel="Yes, save it"
        onConfirm={confirmReading}
        dismissLabel="Change it"
        onDismiss={() => setConfirmation(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
