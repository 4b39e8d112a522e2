import type { Page } from '@playwright/test';
import { pressButton } from './userActions';

const SVG_PHOTOS = {
  meal: `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#c9a67e"/>
    <path d="M0 120H800M0 300H800M0 480H800" stroke="#b8936a" stroke-width="4"/>
    <circle cx="408" cy="310" r="250" fill="#00000022"/>
    <circle cx="400" cy="300" r="250" fill="#fbfaf7"/>
    <circle cx="400" cy="300" r="204" fill="#f0ede6"/>
    <ellipse cx="480" cy="220" rx="92" ry="76" fill="#dcc59a"/>
    <path d="M440 200l14 6M480 180l14-4M510 220l12 8M462 246l14-2M500 256l12-6" stroke="#f5ead2" stroke-width="7" stroke-linecap="round"/>
    <path d="M320 190Q270 280 310 390" fill="none" stroke="#c27c3e" stroke-width="112" stroke-linecap="round"/>
    <path d="M270 210l70 24M256 270l76 16M260 330l76 6M276 390l68-4" stroke="#7c4520" stroke-width="8" stroke-linecap="round"/>
    <g fill="#4c8a3c"><circle cx="440" cy="370" r="42"/><circle cx="508" cy="356" r="38"/><circle cx="478" cy="424" r="40"/></g>
    <g fill="#6aa954"><circle cx="430" cy="360" r="18"/><circle cx="512" cy="346" r="16"/><circle cx="482" cy="416" r="18"/></g>
  </svg>`,
  // Encodes to fewer than MIN_FOOD_IMAGE_BYTES, so the stand-in model finds no food.
  blank: `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="32">
    <rect width="48" height="32" fill="#c9a67e"/>
  </svg>`,
};

export async function chooseMealPhoto(page: Page, name: keyof typeof SVG_PHOTOS): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles({
    name: `${name}.svg`,
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(SVG_PHOTOS[name]),
  });
}
