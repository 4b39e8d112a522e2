import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';
import { openModule, openPreview, pressButton, pressOption } from '../support/userActions';

/** Runs in the page, where the preview keeps photo files in IndexedDB. */
function clearPhotoFiles(): Promise<unknown> {
  return new Promise((resolve) => {
    const request = indexedDB.open('ampoule-photos');
    request.onsuccess = () => {
      const transaction = request.result.transaction('files', 'readwrite');
      transaction.objectStore('files').clear();
      transaction.oncomplete = resolve;
    };
  });
}

test('empty Photos and its form', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Photos');
  await captureScreen(page, 'photos-empty');
  await pressButton(page, 'Add first photo');
  await pressButton(page, 'Save photo');
  await captureScreen(page, 'photo-form-invalid');
  await pressButton(page, 'Take a photo with the camera');
  await expect(page.getByAltText('Your photo')).toBeVisible();
  await pressOption(page, 'Front');
  await captureScreen(page, 'photo-form');
});

test('denied camera', async ({ page }) => {
  await openPreview(page, { demo: 0, denied: 1 });
  await openModule(page, 'Photos');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo with the camera');
  await captureScreen(page, 'photo-form-denied');
});

test('grid, viewer and comparison', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Photos');
  await captureScreen(page, 'photos');
  await pressButton(page, 'Front photo, 9 Jan 2027');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'photo-compare');
  await pressButton(page, 'Change the Before photo');
  await captureScreen(page, 'photo-chooser');
});

test('photos whose files are missing', async ({ page }) => {
  await openPreview(page, { demo: 40 });
  await page.evaluate(clearPhotoFiles);
  await openModule(page, 'Photos');
  await expect(page.getByText('Photo unavailable').first()).toBeVisible();
  await captureScreen(page, 'photos-missing');
  await pressButton(page, 'Front photo, 9 Jan 2027');
  await captureScreen(page, 'photo-viewer-missing');
});
