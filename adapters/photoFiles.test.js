import { Directory, File, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

// These run against the in-memory file system that expo-file-system ships for Jest.

function createCachedPhoto(content = 'jpeg bytes') {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(content);
  return file;
}

afterEach(() => Promise.all(['sam', 'alex'].map(photoFiles.deleteAll)));

test('a saved photo outlives the purge of its source from the cache', async () => {
  const source = createCachedPhoto();
  await photoFiles.save('sam', 'a.jpg', source.uri);

  source.delete();

  expect(await new File(await photoFiles.findUri('sam', 'a.jpg')).text()).toBe('jpeg bytes');
});

test('a photo is found by name after the documents directory moves', async () => {
  await photoFiles.save('sam', 'a.jpg', createCachedPhoto().uri);
  const movedDocuments = new Directory('file:///new-container/Documents');
  movedDocuments.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(movedDocuments);
  const documentsSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);

  const uri = await photoFiles.findUri('sam', 'a.jpg');
  documentsSpy.mockRestore();

  expect(uri).toBe('file:///new-container/Documents/photos/sam/a.jpg');
});

test('a deleted photo has no URI, and deleting it again is not an error', async () => {
  await photoFiles.save('sam', 'a.jpg', createCachedPhoto().uri);

  await photoFiles.delete('sam', 'a.jpg');
  await photoFiles.delete('sam', 'a.jpg');

  expect(await photoFiles.findUri('sam', 'a.jpg')).toBeNull();
});

test("deleting one driver's photos leaves another's", async () => {
  await photoFiles.save('sam', 'a.jpg', createCachedPhoto().uri);
  await photoFiles.save('alex', 'a.jpg', createCachedPhoto().uri);

  await photoFiles.deleteAll('sam');

  expect(await photoFiles.findUri('sam', 'a.jpg')).toBeNull();
  expect(await photoFiles.findUri('alex', 'a.jpg')).toMatch(/photos\/alex\/a\.jpg$/);
});

test("an upload part has the fields that React Native's FormData needs", () => {
  expect(photoFiles.createUploadPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'receipt.jpg',
    type: 'image/jpeg',
  });
});
