import { showErrorToast } from '../../components/Toasts';
import { useExportMutation } from '../../services/balance.service';
import { getErrorMessage } from '../../services/errorMessages';

/** Returns the action that shares the CSV of `lease`, and reports a failure in a toast. */
export default function useShareExport(lease) {
  const mutation = useExportMutation();
  return {
    isExporting: mutation.isPending,
    shareExport: () =>
      mutation.mutate(lease, { onError: (error) => showErrorToast(getErrorMessage(error)) }),
  };
}
