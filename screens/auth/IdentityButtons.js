import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Text from '../../components/Text';
import { useIdentityProvidersQuery, useIdentitySignInMutation } from '../../services/auth.service';
import { spacing } from '../../styles/theme';

const PROVIDERS = [
  { name: 'apple', title: 'Apple', variant: 'light' },
  { name: 'google', title: 'Google', variant: 'secondary' },
  { name: 'microsoft', title: 'Microsoft', variant: 'secondary' },
];

export default function IdentityButtons() {
  const navigation = useNavigation();
  const providerSettings = useIdentityProvidersQuery().data?.items ?? [];
  const signIn = useIdentitySignInMutation();

  function startSignIn({ name, title }) {
    if (signIn.isPending) return;
    signIn.mutate(name, {
      onSuccess(linkToken) {
        if (linkToken) navigation.navigate('LinkEmail', { linkToken, providerTitle: title });
      },
    });
  }

  function renderButton(provider) {
    const isUnconfigured = providerSettings.some(
      (settings) => settings.name === provider.name && !settings.is_configured,
    );
    return (
      <View key={provider.name} style={{ gap: spacing.xs }}>
        <Button
          label={`Continue with ${provider.title}`}
          icon={`logo-${provider.name}`}
          variant={provider.variant}
          isDisabled={isUnconfigured}
          isLoading={signIn.isPending && signIn.variables === provider.name}
          onPress={() => startSignIn(provider)}
        />
        {isUnconfigured && (
          <Text variant="caption" color="textSecondary" align="center">
            {`${provider.title} sign-in isn't set up yet. Use your email.`}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      <ErrorBanner error={signIn.error} />
      {PROVIDERS.map(renderButton)}
    </>
  );
}
