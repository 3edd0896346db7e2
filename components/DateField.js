import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getAdapters } from '../adapters/registry';
import { formatDate, getToday } from '../utils/dates';
import FieldFrame from './FieldFrame';
import Text from './Text';

function describeDate(date) {
  if (!date) return 'Choose a date';
  return date === getToday() ? 'Today' : `${dayjs(date).format('ddd')} ${formatDate(date)}`;
}

/** A react-hook-form field that opens the native date picker. Dates are YYYY-MM-DD, or ''. */
export default function DateField({
  control,
  name,
  rules,
  label,
  minDate,
  maxDate,
  hasErrorMessage,
  style,
}) {
  const { DatePicker } = getAdapters();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date) {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <>
      <FieldFrame
        role="button"
        aria-label={label}
        aria-valuetext={describeDate(field.value)}
        label={label}
        icon="calendar-outline"
        errorMessage={fieldState.error?.message}
        hasErrorMessage={hasErrorMessage}
        isFocused={isPickerOpen}
        onPress={openPicker}
        style={style}
      >
        <Text color={field.value ? 'text' : 'textSecondary'}>{describeDate(field.value)}</Text>
      </FieldFrame>
      {isPickerOpen && (
        <DatePicker
          title={label}
          date={field.value || getToday()}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
