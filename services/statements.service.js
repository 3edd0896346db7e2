import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getAdapters } from '../adapters/registry';
import { getDriverId } from '../stores/session.store';
import { downloadDocument, sanitizeFileName } from './documents';
import { useIsFeatureOffered } from './lease.service';
import { useLeaseParams, usePagedApiQuery } from './queries';
import { queryClient } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['StatementList']>} */
export function useStatementsQuery() {
  return usePagedApiQuery({
    topic: 'statements',
    path: '/statements',
    params: useLeaseParams(),
    enabled: useIsFeatureOffered('statements'),
  });
}

/** The version is a directory, so that a replaced PDF is downloaded again under the same name. */
function getFileLocation(statement) {
  return {
    directory: `statements/${statement.id}`,
    path: `${Date.parse(statement.updated_at)}/${sanitizeFileName(statement.file_name)}`,
  };
}

async function loadStatementFile(statement, config) {
  const { documentFiles } = getAdapters();
  const { directory, path } = getFileLocation(statement);
  const savedUri = await documentFiles.findUri(getDriverId(), `${directory}/${path}`);
  if (savedUri) return savedUri;

  const bytes = await downloadDocument(`/statements/${statement.id}/pdf`, config);
  return documentFiles.replace(getDriverId(), directory, path, bytes);
}

/**
 * Gives `fileQuery` the URI of the saved PDF, downloading it first if needed. `downloadAgain`
 * discards the saved file.
 * @param {Schemas['Statement']} statement
 */
export function useStatementFile(statement) {
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const queryKey = ['statement-file', statement.id, statement.updated_at];

  const fileQuery = useQuery({
    queryKey,
    queryFn({ signal }) {
      setDownloadedBytes(0);
      const onDownloadProgress = ({ loaded }) => setDownloadedBytes(loaded);
      return loadStatementFile(statement, { signal, onDownloadProgress });
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  async function downloadAgain() {
    const { directory } = getFileLocation(statement);
    await getAdapters().documentFiles.deleteDirectory(getDriverId(), directory);
    await queryClient.resetQueries({ queryKey });
  }

  const progressPercent = Math.round((100 * downloadedBytes) / statement.size_bytes);
  return { fileQuery, progressPercent, downloadAgain };
}
