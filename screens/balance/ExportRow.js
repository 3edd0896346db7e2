import ListRow from '../../components/ListRow';
import useShareExport from './useShareExport';

export default function ExportRow({ lease }) {
  const { isExporting, shareExport } = useShareExport(lease);
  return (
    <ListRow
      icon="share-outline"
      title="Export to CSV"
      subtitle={isExporting ? 'Preparing your file…' : `Transactions and claims for ${lease.rego}`}
      isDisabled={isExporting}
      onPress={shareExport}
    />
  );
}
