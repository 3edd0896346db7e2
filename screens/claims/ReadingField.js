import { useState } from 'react';
import { useController } from 'react-hook-form';

import ChoiceDialog from '../../components/ChoiceDialog';
import FieldFrame from '../../components/FieldFrame';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatKilometres } from '../../utils/numbers';

function describeReading(reading) {
  if (!reading) return 'Choose a reading';
  return `${formatKilometres(reading.reading_km)} · ${formatDate(reading.date)}`;
}

function createOption({ id, reading_km: readingKm, date }) {
  return { value: id, title: formatKilometres(readingKm), subtitle: formatDate(date) };
}

/** A react-hook-form field whose value is the ID of one of `readings`. */
export default function ReadingField({ control, name, rules, label, readings }) {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedReading = readings.find(({ id }) => id === field.value);

  return (
    <>
      <FieldFrame
        role="button"
        aria-label={label}
        aria-valuetext={describeReading(selectedReading)}
        label={label}
        icon="chevron-down"
        errorMessage={fieldState.error?.message}
        isFocused={isOpen}
        onPress={() => setIsOpen(true)}
      >
        <Text color={selectedReading ? 'text' : 'textSecondary'}>
          {describeReading(selectedReading)}
        </Text>
      </FieldFrame>
      <ChoiceDialog
        isVisible={isOpen}
        title={label}
        options={readings.map(createOption)}
        value={field.value}
        onChange={field.onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
