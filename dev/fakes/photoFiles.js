import { decodeDataUri } from './dataUri';
import { createFakeDriverDirectory } from './driverDirectory';

export function createFakePhotoFiles(storage) {
  const { writeUri, ...directory } = createFakeDriverDirectory(storage);
  return {
    ...directory,
    save: writeUri,
    createUploadPart: (uri) =>
      new File([decodeDataUri(uri)], 'receipt.jpg', { type: 'image/jpeg' }),
  };
}
