import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { LeaseScopeContext, selectLease, useSelectedLeaseId } from '../../stores/lease.store';

/**
 * Keeps a stack screen on the lease that it was opened for, and selects that lease again on return.
 * A tapped notification can switch lease while a form is open beneath its screen.
 */
export default function LeaseScope({ children }) {
  const selectedLeaseId = useSelectedLeaseId();
  const [scope] = useState({ leaseId: selectedLeaseId });

  useFocusEffect(
    useCallback(() => {
      selectLease(scope.leaseId);
    }, [scope]),
  );

  return <LeaseScopeContext value={scope}>{children}</LeaseScopeContext>;
}
