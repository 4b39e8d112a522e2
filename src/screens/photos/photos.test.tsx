import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../../test/support/createTestServices';
import { SAMPLE_PHOTO, seedPhotoRecord } from '../../../test/support/photos/photoFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { seedMetrics } from '../../../test/support/trendsFixtures';
import {
  openModule,
  pickDateOrTime,
  pressControl,
  startEntry,
} from '../../../test/support/userActions';
import { findPhoto } from '../../database/photosRepository';
import { startApp } from '../../services/startup/startApp';

const TAKE_PHOTO = 'Take a photo with the camera';
const PHOTOS = [
  ['october', '2026-10-17', 'front'],
  ['november', '2026-11-14', 'front'],
  ['december', '2026-12-12', 'side'],
  ['january', '2027-01-09', 'front'],
];

async function openPhotos(photos = PHOTOS, settings = {}) {
  const services = createTestServices();
  for (const [id] of photos) await services.photoStore.writePhoto(id, SAMPLE_PHOTO);
  const app = await renderApp({
    services,
    settings,
    seed(database) {
      for (const photo of photos) seedPhotoRecord(database, ...photo);
      seedMetrics(database, 'weight', { '2026-10-15': 92, '2027-01-09': 86.4 });
    },
  });
  await openModule('Photos');
  return app;
}

async function openForm() {
  const app = await renderApp();
  await startEntry('Photo');
  return app;
}

async function pickFromLibrary(services, exifDateTime) {
  const pick = { status: 'picked', uri: 'file:///cache/old.jpg', exifDateTime };
  services.systemPicker.pickImage.mockResolvedValueOnce(pick);
  await pressControl('Choose a photo from the library');
}

describe('the photo form', () => {
  test('takes its date from the photo picked last', async () => {
    const { services } = await openForm();
    await pickFromLibrary(services, '2026:10:17 07:33:12');
    await pickFromLibrary(services, '2026:11:14 07:33:12');
    expect(screen.getByLabelText('Taken date: 14 Nov 2026')).toBeOnTheScreen();
  });

  test('keeps a date that the user chose', async () => {
    const { services } = await openForm();
    await pickDateOrTime(services, 'Taken date', '2026-12-01');
    await pickFromLibrary(services, '2026:10:17 07:33:12');
    expect(screen.getByLabelText('Taken date: 1 Dec 2026')).toBeOnTheScreen();
  });

  test('adds a backdated photo to the grid', async () => {
    const { services } = await openPhotos([]);
    await pressControl('Add first photo');
    await pressControl(TAKE_PHOTO);
    await pressControl('Side');
    await pickDateOrTime(services, 'Taken date', '2027-01-02');
    await pressControl('Save photo');
    expect(await screen.findByLabelText('Side photo, 2 Jan 2027')).toBeOnTheScreen();
  });

  test('asks for a photo before it saves', async () => {
    await openForm();
    await pressControl('Save photo');
    expect(screen.getByText('Take or choose a photo first.')).toBeOnTheScreen();
  });

  test('asks before it discards a picked photo', async () => {
    await openForm();
    await pressControl(TAKE_PHOTO);
    await pressControl('Back', /button/);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('links to the phone settings when the camera is denied', async () => {
    const { services } = await openForm();
    services.systemPicker.pickImage.mockResolvedValueOnce({ status: 'denied' });
    await pressControl(TAKE_PHOTO);
    await pressControl('Open phone settings');
    expect(services.device.openSystemSettings).toHaveBeenCalled();
  });

  test('says when an image cannot be opened', async () => {
    const { services } = await openForm();
    services.encodeJpeg.mockRejectedValueOnce(new Error('Corrupt image'));
    await pressControl('Choose a photo from the library');
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  test('keeps the photo and leaves no file when the save fails', async () => {
    const { database, services } = await openForm();
    database.run(
      "CREATE TRIGGER failWrite BEFORE INSERT ON progressPhotos BEGIN SELECT RAISE(ABORT, 'failed'); END",
    );
    await pressControl(TAKE_PHOTO);
    await pressControl('Save photo');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
    expect(await services.photoFiles.listFiles()).toEqual([]);
  });

  test('deletes the files of a replaced photo', async () => {
    const { database, services } = await openPhotos(PHOTOS.slice(-1));
    await pressControl('Front photo, 9 Jan 2027');
    await pressControl('Edit photo');
    await pressControl(TAKE_PHOTO);
    await pressControl('Save photo');
    const { fileName } = findPhoto(database, 'january');
    expect(await services.photoStore.listFileNames()).toEqual([fileName]);
    expect(fileName).not.toBe('january');
  });
});

describe('the grid', () => {
  test('filters by pose', async () => {
    await openPhotos();
    await pressControl('Side', /radio/);
    expect(screen.getAllByRole('button', { name: / photo, / })).toHaveLength(1);
  });

  test('keeps decrypted photos out of the image cache', async () => {
    await openPhotos(PHOTOS.slice(-1));
    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
  });

  test('says when the file of a photo is missing', async () => {
    await renderApp({ seed: (database) => seedPhotoRecord(database, 'lost', '2027-01-09') });
    await openModule('Photos');
    expect(await screen.findByText('Photo unavailable')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('steps to the older photo with a swipe', async () => {
    await openPhotos();
    await pressControl('Front photo, 9 Jan 2027');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('photo-drag'), [{ translationX: -120 }]),
    );
    expect(await screen.findByText('12 Dec 2026')).toBeOnTheScreen();
  });

  test('deletes the files with the record', async () => {
    const { services } = await openPhotos(PHOTOS.slice(-1));
    await pressControl('Front photo, 9 Jan 2027');
    await pressControl('Delete photo');
    await pressControl('Delete');
    await screen.findByText('No photos yet');
    expect(await services.photoFiles.listFiles()).toEqual([]);
  });
});

describe('the comparison', () => {
  test('starts with the first and latest photo and their nearest weights', async () => {
    await openPhotos();
    await pressControl('Compare photos');
    for (const text of ['17 Oct 2026', '92.0', 'Weighed 15 Oct', '9 Jan 2027', '86.4', '84']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('gives the weight change in the unit of the user', async () => {
    await openPhotos(PHOTOS, { weightUnit: 'lb' });
    await pressControl('Compare photos');
    expect(screen.getByText('−12.3')).toBeOnTheScreen();
  });

  test('takes another photo from the chooser', async () => {
    await openPhotos();
    await pressControl('Compare photos');
    await pressControl('Change the Before photo');
    await pressControl('Front photo, 14 Nov 2026');
    expect(await screen.findByText('14 Nov 2026')).toBeOnTheScreen();
  });
});

describe('a launch', () => {
  test('has deleted the orphaned photos before any screen can save one', async () => {
    const services = createTestServices();
    await services.photoStore.writePhoto('orphan', SAMPLE_PHOTO);
    await startApp(services, 'launch');
    expect(await services.photoStore.listFileNames()).toEqual([]);
  });

  test('deletes no photo when the journal fails to open', async () => {
    const services = createTestServices();
    await services.photoStore.writePhoto('stored', SAMPLE_PHOTO);
    jest.spyOn(services.databaseFiles, 'open').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await startApp(services, 'launch');
    expect(await services.photoStore.listFileNames()).toEqual(['stored']);
  });

  test('reopens the form with the photo of an interrupted pick', async () => {
    const services = createTestServices();
    services.systemPicker.pickImage.mockReturnValueOnce(new Promise(() => undefined));
    services.systemPicker.takePendingUri.mockResolvedValueOnce('file:///cache/pending.jpg');
    void services.photoPicker.pickPhoto('camera', 'progress');
    await renderApp({ services });
    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  });
});
