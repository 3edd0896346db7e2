import { useForm } from 'react-hook-form';

import Dialog from '../../components/Dialog';
import TextField from '../../components/TextField';

const DATE_RULES = { pattern: { value: /^\d{4}-\d{2}-\d{2}$/, message: 'Type it as 2027-01-09.' } };

/** A dialog in which the date is typed. It ignores the bounds, so a form's own checks can be tried. */
export default function FakeDatePicker({ title, date, onConfirm, onDismiss }) {
  const { control, handleSubmit } = useForm({ defaultValues: { date } });
  return (
    <Dialog
      isVisible
      title={title}
      confirmLabel="Done"
      onConfirm={handleSubmit((values) => onConfirm(values.date))}
      onDismiss={onDismiss}
    >
      <TextField control={control} name="date" rules={DATE_RULES} label="YYYY-MM-DD" />
    </Dialog>
  );
}
