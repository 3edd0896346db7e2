import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import Dialog from '../components/Dialog';
import { colors, spacing } from '../styles/theme';
import { formatIsoDate } from '../utils/dates';

const MONDAY = 1;

function convertBounds({ minDate, maxDate }) {
  return {
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

// Opened once, by the imperative API: the component resets the selection whenever it is re-rendered.
function AndroidDatePicker({ date, onConfirm, onDismiss, ...bounds }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(date).toDate(),
      firstDayOfWeek: MONDAY,
      ...convertBounds(bounds),
      onValueChange: (_event, value) => onConfirm(formatIsoDate(value)),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

// iOS draws only the calendar, so it needs a dialog around it.
function IosDatePicker({ title, date, onConfirm, onDismiss, ...bounds }) {
  const [selectedDate, setSelectedDate] = useState(() => dayjs(date).toDate());
  return (
    <Dialog
      isVisible
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(formatIsoDate(selectedDate))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        {...convertBounds(bounds)}
        locale="en-AU"
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, value) => setSelectedDate(value)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

/**
 * The native date picker, open while it is mounted. Its props are `title`, `date`, `minDate`,
 * `maxDate`, `onConfirm(date)` and `onDismiss`. All dates are YYYY-MM-DD.
 */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  // The calendar is about 320 points wide, more than the dialog has inside its padding.
  calendar: { alignSelf: 'center', marginHorizontal: -spacing.screen },
});
