import { getDriverId } from '../stores/session.store';
import { api, ApiError } from './api';

// A statement of 20 MB on a slow connection outlasts the default request timeout.
const DOWNLOAD_TIMEOUT_MS = 180_000;

/**
 * Returns the body of GET `path` as a Uint8Array. It rejects if the session ended meanwhile, so that
 * nothing is saved after the driver's files were deleted.
 */
export async function downloadDocument(path, config) {
  const driverId = getDriverId();
  const { data } = await api.get(path, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    ...config,
  });
  if (getDriverId() !== driverId) {
    throw new ApiError({ code: 'cancelled', message: `session ended during GET ${path}` });
  }
  return new Uint8Array(data);
}

/** Replaces the characters of `fileName` that a file system or a file URI would misread. */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|#%]/g, '-');
}
