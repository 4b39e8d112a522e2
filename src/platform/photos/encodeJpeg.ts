import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fitWithin } from '../../domain/photos/photoSizes';
import type { JpegEncoder } from '../../services/photos/photoAdapters';

const JPEG_QUALITY = 0.8;

export const encodeJpeg: JpegEncoder = async (uri, maxEdge) => {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The first render applies the EXIF orientation, which decides the longer edge.
    original = await context.renderAsync();
    resized = await context.resize(fitWithin(original, maxEdge)).renderAsync();
    const file = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (file.base64 === undefined) throw new Error('saveAsync returned no base64 data');
    return { uri: file.uri, base64: file.base64 };
  } finally {
    // A decoded camera image holds about 50 MB, too much to leave to the garbage collector.
    original?.release();
    resized?.release();
    context.release();
  }
};
