import { useEffect } from 'react';

import { recoverClaimDraft } from '../../services/claimDraft';

/** Reopens the claim form that was in use when Android killed the app behind the photo picker. */
export default function ClaimDraftHandler({ navigation }) {
  useEffect(() => {
    recoverClaimDraft().then((form) => {
      if (form) navigation.navigate(form.routeName, { draft: form.draft });
    });
  }, [navigation]);

  return null;
}
