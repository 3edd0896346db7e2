/** Assign `capabilities` or `outcome` to change what the phone has, or how its next prompts end. */
export function createFakeLocalAuth({
  capabilities = { hasPasscode: true, biometricName: 'Face ID' },
  outcome = 'success',
}) {
  const localAuth = {
    getCapabilities: async () => localAuth.capabilities,
    async authenticate() {
      localAuth.promptCount += 1;
      return localAuth.capabilities.hasPasscode ? localAuth.outcome : 'unavailable';
    },
    capabilities,
    outcome,
    promptCount: 0,
  };
  return localAuth;
}
