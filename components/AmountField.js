import TextField from './TextField';

/** A TextField for dollars. The form value is the typed text; convert it with parseAmount. */
export default function AmountField(fieldProps) {
  return (
    <TextField prefix="$" variant="heading" inputMode="decimal" maxLength={12} {...fieldProps} />
  );
}
