import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';

import Dialog from '../components/Dialog';
import { colors } from '../styles/theme';
import { formatIsoDate } from '../utils/dates';

/** The native date picker, open while it is mounted. All dates are YYYY-MM-DD. */
export default function DatePicker({ title, date, minDate, maxDate, onConfirm, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(() => dayjs(date).toDate());
  const pickerProps = {
    mode: 'date',
    value: selectedDate,
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };

  // Android shows a dialog of its own; iOS draws a calendar that needs one around it.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, value) => onConfirm(formatIsoDate(value))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      isVisible
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(formatIsoDate(selectedDate))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale="en-AU"
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, value) => setSelectedDate(value)}
      />
    </Dialog>
  );
}
