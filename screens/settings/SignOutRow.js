import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import { signOut } from '../../services/session.service';

export default function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="error"
        title="Sign out"
        titleColor="error"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isDestructive
        isVisible={isConfirming}
        icon="log-out-outline"
        title="Sign out?"
        message="Your lease details and saved statements will be removed from this phone."
        confirmLabel="Yes, sign out"
        isLoading={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorBanner error={signOutMutation.error} />
      </Dialog>
    </>
  );
}
