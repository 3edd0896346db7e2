import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

const UNAVAILABLE_ERRORS = ['not_enrolled', 'passcode_not_set', 'not_available'];

function getBiometricName(types) {
  const hasFace = types.includes(AuthenticationType.FACIAL_RECOGNITION);
  const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFace ? 'Face ID' : 'Touch ID';
  if (hasFace === hasFingerprint) return 'Face or fingerprint';
  return hasFace ? 'Face unlock' : 'Fingerprint';
}

export const localAuth = {
  /** @returns {Promise<{hasPasscode: boolean, biometricName: string | null}>} What is enrolled. */
  async getCapabilities() {
    const [level, types] = await Promise.all([
      LocalAuthentication.getEnrolledLevelAsync(),
      LocalAuthentication.supportedAuthenticationTypesAsync(),
    ]);
    return {
      hasPasscode: level >= SecurityLevel.SECRET,
      biometricName: level >= SecurityLevel.BIOMETRIC_WEAK ? getBiometricName(types) : null,
    };
  },

  /**
   * Shows the system prompt, which falls back from biometrics to the passcode.
   * @returns {Promise<'success' | 'refused' | 'unavailable'>}
   */
  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'refused';
  },
};
