import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import TextField from '../../components/TextField';
import { useSendCodeMutation } from '../../services/auth.service';
import { getErrorMessage } from '../../services/errorMessages';

const INVALID_EMAIL_MESSAGE = getErrorMessage({ code: 'invalid_email' });

const EMAIL_RULES = {
  required: 'Enter your email.',
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: INVALID_EMAIL_MESSAGE },
};

/** Sends a one-time code and opens the Code screen, to which it passes `linkToken`. */
export default function EmailForm({ linkToken }) {
  const navigation = useNavigation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const sendCode = useSendCodeMutation();

  const submitForm = handleSubmit((values) => {
    if (sendCode.isPending) return;
    const email = values.email.trim().toLowerCase();
    sendCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email, linkToken }),
      onError(error) {
        if (error.code === 'invalid_email') setError('email', { message: INVALID_EMAIL_MESSAGE });
      },
    });
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="Email"
        icon="mail-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={254}
        onSubmitEditing={submitForm}
      />
      {sendCode.error?.code !== 'invalid_email' && <ErrorBanner error={sendCode.error} />}
      <Button label="Email me a code" isLoading={sendCode.isPending} onPress={submitForm} />
    </>
  );
}
