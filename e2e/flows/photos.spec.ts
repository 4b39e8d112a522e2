import { expect, test } from '../support/test';
import {
  getVisibleText,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
} from '../support/userActions';

const LARGE_IMAGE = {
  name: 'large.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000"><circle r="2000"/></svg>',
  ),
};

test('a photo is added, edited and deleted', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Photos');

  await pressButton(page, 'Add first photo');
  await pressButton(page, 'Take a photo with the camera');
  await expect(page.getByAltText('Your photo')).toBeVisible();
  await pressOption(page, 'Front');
  await pressButton(page, 'Save photo');

  await pressButton(page, 'Front photo, 11 Jan 2027');
  await pressButton(page, 'Edit photo');
  await pressOption(page, 'Side');
  await pickDateOrTime(page, 'Taken date', '2027-01-02');
  await pressButton(page, 'Save photo');
  await expect(page.getByAltText('Side photo, 2 Jan 2027')).toBeVisible();

  await pressButton(page, 'Edit photo');
  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
});

test('a large image from the library is stored as a smaller JPEG', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Photos');
  await pressButton(page, 'Add first photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo from the library');
  await (await fileChooser).setFiles(LARGE_IMAGE);
  await expect(page.getByAltText('Your photo')).toBeVisible();
  await pressButton(page, 'Save photo');

  await pressButton(page, 'Photo, 11 Jan 2027');
  const image = page.getByAltText('Photo, 11 Jan 2027');
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg;base64,\/9j\//);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});
