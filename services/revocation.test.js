import { installAdapters } from '../adapters/registry';
import { UNREVOKED_TOKENS_KEY } from '../constants/storageKeys';
import { createFakeStorage } from '../dev/fakes/storage';
import { scheduleRevocation } from './revocation';

test('overlapping updates of the saved tokens lose none', async () => {
  const secureStore = createFakeStorage({}, 'secure');
  installAdapters({ secureStore });

  await Promise.all([scheduleRevocation('token-1'), scheduleRevocation('token-2')]);

  expect(await secureStore.getItem(UNREVOKED_TOKENS_KEY)).toBe('["token-1","token-2"]');
});
