import { ImageManipulator } from 'expo-image-manipulator';
import { encodeJpeg } from './encodeJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///out.jpg', base64: '/9j/' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  context.resize.mockReturnValue(context);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('a large image is resized by its longer edge', async () => {
  const { context } = mockImage(3024, 4032);
  await encodeJpeg('file:///in.heic', 1600);
  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

test('a small image is still re-encoded as JPEG', async () => {
  const { image } = mockImage(100, 100);
  await encodeJpeg('file:///in.jpg', 1600);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('both decoded images are released when saving fails', async () => {
  const { image } = mockImage(100, 100);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(encodeJpeg('file:///in.jpg', 1600)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalledTimes(2);
});
