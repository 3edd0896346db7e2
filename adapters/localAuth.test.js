import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { localAuth } from './localAuth';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

function getCapabilitiesAt(level) {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType.FINGERPRINT,
  ]);
  return localAuth.getCapabilities();
}

test('an enrolled fingerprint has the name that its platform uses', async () => {
  expect(await getCapabilitiesAt(SecurityLevel.BIOMETRIC_STRONG)).toEqual({
    hasPasscode: true,
    biometricName: Platform.select({ ios: 'Touch ID', android: 'Fingerprint' }),
  });
});

test('a sensor with nothing enrolled leaves only the passcode', async () => {
  expect(await getCapabilitiesAt(SecurityLevel.SECRET)).toEqual({
    hasPasscode: true,
    biometricName: null,
  });
});

test('a phone with no screen lock has neither', async () => {
  expect(await getCapabilitiesAt(SecurityLevel.NONE)).toEqual({
    hasPasscode: false,
    biometricName: null,
  });
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'refused'],
  [{ success: false, error: 'lockout' }, 'refused'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
])('the reply %j is "%s"', async (reply, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(reply);

  expect(await localAuth.authenticate('Unlock')).toBe(expected);
});
