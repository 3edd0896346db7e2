import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FieldError from '../../components/FieldError';
import Text, { getMaxFontScale } from '../../components/Text';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../services/auth.service';
import { getErrorMessage } from '../../services/errorMessages';
import { colors, radii, spacing, typography } from '../../styles/theme';
import AuthLayout from './AuthLayout';
import useCountdown from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export default function CodeScreen({ navigation, route }) {
  const { email, linkToken } = route.params;
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation();
  const sendCode = useSendCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isWrongCode = verifyCode.error?.code === 'wrong_code';

  function clearCode() {
    inputRef.current?.clear();
    setCode('');
  }

  function submitCode(enteredCode) {
    if (verifyCode.isPending) return;
    sendCode.reset();
    verifyCode.mutate(
      { email, code: enteredCode, linkToken },
      {
        onError(error) {
          if (error.code === 'wrong_code') clearCode();
        },
      },
    );
  }

  function resendCode() {
    verifyCode.reset();
    clearCode();
    sendCode.mutate(email, { onSuccess: restartCountdown });
  }

  if (verifyCode.error?.code === 'no_lease') {
    return (
      <AuthLayout title="We couldn't find your lease" message={`You signed in as ${email}.`}>
        <ErrorBanner error={verifyCode.error} />
        <Button label="Try another email" onPress={() => navigation.goBack()} />
      </AuthLayout>
    );
  }

  if (verifyCode.error?.code === 'link_expired') {
    return (
      <AuthLayout title="Your sign-in timed out" message={getErrorMessage(verifyCode.error)}>
        <Button label="Start again" onPress={() => navigation.popToTop()} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`Enter the 6-digit code we sent to ${email}. It works for 10 minutes.`}
      onBack={() => navigation.goBack()}
    >
      <View>
        <OtpInput
          ref={inputRef}
          numberOfDigits={CODE_LENGTH}
          focusColor={colors.primary}
          onTextChange={setCode}
          onFilled={submitCode}
          textInputProps={{
            'aria-label': '6-digit code',
            keyboardAppearance: 'dark',
            caretHidden: true,
            style: styles.input,
          }}
          textProps={{ maxFontSizeMultiplier: getMaxFontScale('heading') }}
          theme={{
            containerStyle: styles.digits,
            pinCodeContainerStyle: [styles.digitBox, isWrongCode && styles.invalidDigitBox],
            pinCodeTextStyle: styles.digit,
          }}
        />
        {isWrongCode && <FieldError message={getErrorMessage(verifyCode.error)} />}
      </View>
      {!isWrongCode && <ErrorBanner error={verifyCode.error ?? sendCode.error} />}
      {sendCode.isSuccess && (
        <Banner
          isAnnounced
          tone="success"
          icon="mail-outline"
          message="We've sent you a new code."
        />
      )}
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <Text variant="label" color="textSecondary" align="center" style={styles.countdown}>
          {`You can ask for a new code in ${remainingSeconds} s.`}
        </Text>
      ) : (
        <Button
          variant="link"
          label="Send a new code"
          isLoading={sendCode.isPending}
          onPress={resendCode}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  // The library gives its input an opacity of 0 on Android, and TalkBack skips such a view.
  input: { opacity: 0.02, color: 'transparent' },
  digits: { gap: spacing.sm },
  digitBox: {
    flex: 1,
    height: 58,
    borderRadius: radii.control,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalidDigitBox: { borderColor: colors.error },
  digit: { ...typography.heading, color: colors.text },
  countdown: { paddingVertical: spacing.lg },
});
