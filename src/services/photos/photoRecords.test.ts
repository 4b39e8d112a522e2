import { createTestCoreServices } from '../../../test/support/createTestCoreServices';
import { createTestJournal } from '../../../test/support/createTestJournal';
import { createTestPhotoServices } from '../../../test/support/photos/createTestPhotoServices';
import { SAMPLE_PHOTO, seedPhotoRecord } from '../../../test/support/photos/photoFixtures';
import { deleteOrphanedPhotos } from './photoRecords';

describe('deleteOrphanedPhotos', () => {
  let database, photoStore, photoFiles;
  beforeEach(async () => {
    ({ database } = await createTestJournal());
    ({ photoStore, photoFiles } = createTestPhotoServices(createTestCoreServices()));
    for (const id of ['orphan', 'referenced']) await photoStore.writePhoto(id, SAMPLE_PHOTO);
    seedPhotoRecord(database, 'referenced', '2027-01-09');
  });

  test('deletes only the photos that no record names', async () => {
    await deleteOrphanedPhotos(photoStore, database);
    expect(await photoStore.listFileNames()).toEqual(['referenced']);
  });

  test('deletes nothing when the records cannot be read', async () => {
    database.run('DROP TABLE progressPhotos');
    await deleteOrphanedPhotos(photoStore, database);
    expect(await photoStore.listFileNames()).toEqual(['orphan', 'referenced']);
  });

  test('deletes nothing when the files cannot be listed', async () => {
    jest.spyOn(photoFiles, 'listFiles').mockRejectedValueOnce(new Error('EIO'));
    await deleteOrphanedPhotos(photoStore, database);
    expect(await photoStore.listFileNames()).toEqual(['orphan', 'referenced']);
  });
});
