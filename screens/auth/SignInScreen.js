import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { useSessionStore } from '../../stores/session.store';
import { spacing } from '../../styles/theme';
import AuthLayout from './AuthLayout';
import EmailForm from './EmailForm';
import IdentityButtons from './IdentityButtons';

export default function SignInScreen() {
  const wasExpired = useSessionStore((state) => state.wasExpired);
  return (
    <AuthLayout title="Sign in" message="Use the email your lease provider has for you.">
      {wasExpired && (
        <Banner icon="log-in-outline" message="You've been signed out. Please sign in again." />
      )}
      <EmailForm />
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text variant="label" color="textSecondary">
          or
        </Text>
        <Divider style={styles.line} />
      </View>
      <IdentityButtons />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 2 },
  line: { flex: 1 },
});
