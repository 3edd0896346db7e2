import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import AmountField from './AmountField';

function AmountForm() {
  const { control } = useForm({ defaultValues: { amount: '' } });
  return <AmountField control={control} name="amount" label="Amount" />;
}

beforeEach(() => render(<AmountForm />));

test('its number pad has a Done key', () => {
  expect(screen.getByLabelText('Amount')).toHaveProp('enterKeyHint', 'done');
});

test('its digits and its dollar sign stop growing at the same text size', () => {
  const prefix = screen.getByText('$', { includeHiddenElements: true });

  expect(prefix).toHaveProp('maxFontSizeMultiplier', 1.4);
  expect(screen.getByLabelText('Amount')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
