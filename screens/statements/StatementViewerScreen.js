import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconDisc from '../../components/IconDisc';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { showErrorToast, showSuccessToast } from '../../components/Toasts';
import { useStatementFile, useStatementsQuery } from '../../services/statements.service';
import { spacing } from '../../styles/theme';
import { formatPeriod } from './formatPeriod';
import StatementPages from './StatementPages';

function DownloadProgress({ percent }) {
  return (
    <View style={styles.progress}>
      <IconDisc hasOutline icon="document-text-outline" size={88} />
      <Text color="textSecondary" align="center">{`Getting your statement… ${percent}%`}</Text>
      <View style={styles.progressBar}>
        <ProgressBar label="Getting your statement" percent={percent} />
      </View>
    </View>
  );
}

function FileActions({ uri }) {
  const { documentFiles } = getAdapters();

  function saveCopy() {
    documentFiles.copyToPickedDirectory(uri).then(
      (isCopied) => isCopied && showSuccessToast('Statement saved'),
      () => showErrorToast("We couldn't save it there. Choose another folder, or use Share."),
    );
  }

  function shareFile() {
    documentFiles
      .share(uri, 'application/pdf')
      .catch(() => showErrorToast("We couldn't share this statement. Please try again."));
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download"
        onPress={saveCopy}
        style={styles.action}
      />
      <Button icon="share-outline" label="Share" onPress={shareFile} style={styles.action} />
    </View>
  );
}

function StatementViewer({ statement }) {
  const { fileQuery, progressPercent, downloadAgain } = useStatementFile(statement);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const title = formatPeriod(statement);
  const uri = fileQuery.data;

  async function retryUnreadableFile() {
    await downloadAgain();
    setIsUnreadable(false);
  }

  if (uri && !isUnreadable) {
    return (
      <Screen title={title} footer={<FileActions uri={uri} />} isScrollable={false}>
        <StatementPages uri={uri} onError={() => setIsUnreadable(true)} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {fileQuery.isPending && <DownloadProgress percent={progressPercent} />}
      {fileQuery.isLoadingError && (
        <ErrorState error={fileQuery.error} onRetry={() => fileQuery.refetch()} />
      )}
      {Boolean(uri) && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="We couldn't open this statement"
          message="Retry to download it again. If that doesn't help, ask your provider for a new copy."
          actionLabel="Retry"
          onAction={retryUnreadableFile}
        />
      )}
    </Screen>
  );
}

export default function StatementViewerScreen({ route }) {
  // The list has the newer version when the provider replaces the PDF while it is open.
  const listedStatements = useStatementsQuery().data?.items;
  const statement =
    listedStatements?.find(({ id }) => id === route.params.statement.id) ?? route.params.statement;
  return <StatementViewer key={statement.updated_at} statement={statement} />;
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  progressBar: { width: 200 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
