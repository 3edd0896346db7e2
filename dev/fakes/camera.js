/**
 * Returns a camera whose photos come from `createPhotoUri`. Assign `photoUri` for a particular photo,
 * `status` ('cancelled' or 'denied') for no photo, or `pendingPhotoUri` for one left by a killed app.
 */
export function createFakeCamera({ createPhotoUri }) {
  const createPhoto = () => ({ status: 'picked', uri: camera.photoUri ?? createPhotoUri() });

  const camera = {
    takePhoto: async () => (camera.status === 'picked' ? createPhoto() : { status: camera.status }),
    pickPhoto: async () =>
      camera.status === 'cancelled' ? { status: 'cancelled' } : createPhoto(),
    async getPendingPhoto() {
      const uri = camera.pendingPhotoUri;
      camera.pendingPhotoUri = null;
      return uri ? { status: 'picked', uri } : { status: 'cancelled' };
    },
    async deleteCachedPhotos() {},
    status: 'picked',
    photoUri: null,
    pendingPhotoUri: null,
  };
  return camera;
}
