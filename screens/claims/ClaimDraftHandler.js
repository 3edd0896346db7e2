import { useEffect } from 'react';

import { showErrorToast } from '../../components/Toasts';
import { recoverClaimDraft } from '../../services/claimDraft';

/** Reopens the claim form that was in use when Android killed the app behind the photo picker. */
export default function ClaimDraftHandler({ navigation }) {
  useEffect(() => {
    recoverClaimDraft().then(
      (form) => form && navigation.navigate(form.routeName, { draft: form.draft }),
      () => showErrorToast("We couldn't reopen your claim. Please start it again."),
    );
  }, [navigation]);

  return null;
}
