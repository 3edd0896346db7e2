import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import { signOut } from '../../services/session.service';
import { useQueueStore } from '../../stores/queue.store';

/** Returns the warning about what the offline queue would lose, or null when it is empty. */
function describeUnsentItems({ items, isUnreadable }) {
  if (isUnreadable)
    return 'Some claims or readings may not have been sent. Signing out deletes them.';
  if (items.length === 0) return null;
  return items.length === 1
    ? '1 claim or reading has not been sent yet. Signing out deletes it.'
    : `${items.length} claims or readings have not been sent yet. Signing out deletes them.`;
}

export default function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useMutation({ mutationFn: signOut });
  const unsentWarning = useQueueStore(describeUnsentItems);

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
        message={
          unsentWarning ??
          'Your lease details and saved statements will be removed from this phone.'
        }
        confirmLabel={unsentWarning ? 'Delete and sign out' : 'Yes, sign out'}
        isLoading={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorBanner error={signOutMutation.error} />
      </Dialog>
    </>
  );
}
