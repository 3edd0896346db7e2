import AuthLayout from './AuthLayout';
import EmailForm from './EmailForm';

/** Asks for the provider's address when an identity token has no email that the server trusts. */
export default function LinkEmailScreen({ navigation, route }) {
  const { linkToken, providerTitle } = route.params;
  return (
    <AuthLayout
      title="One more step"
      message={`Confirm the email your lease provider has for you. Next time, ${providerTitle} will sign you straight in.`}
      onBack={() => navigation.goBack()}
    >
      <EmailForm linkToken={linkToken} />
    </AuthLayout>
  );
}
