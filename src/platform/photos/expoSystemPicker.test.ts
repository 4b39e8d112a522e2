import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { expoSystemPicker } from './expoSystemPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/1.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI }] };

beforeEach(() => jest.resetAllMocks());

test('the camera opens once its permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  expect(await expoSystemPicker.pickImage('camera')).toEqual({ status: 'picked', uri: URI });
});

test('a refused camera permission is reported as denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoSystemPicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('the library asks for no permission', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  await expoSystemPicker.pickImage('library');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('of the EXIF tags, only the capture time is passed on', async () => {
  const exif = { DateTimeOriginal: '2026:10:17 07:33:12', GPSLatitude: 52.5 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI, exif }] });
  expect(await expoSystemPicker.pickImage('library')).toEqual({
    status: 'picked',
    uri: URI,
    exifDateTime: '2026:10:17 07:33:12',
  });
});

test('a dismissed picker is reported as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoSystemPicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test.each([
  [PICKED_RESULT, URI],
  [{ canceled: true, assets: null }, null],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, null],
  [null, null],
])('the pending result %j gives %s', async (result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await expoSystemPicker.takePendingUri()).toBe(expected);
});
