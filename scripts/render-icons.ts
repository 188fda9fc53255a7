import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/colors';

import { findChromium } from './chromium';

const { light, dark } = PALETTES;

/** `scale` is the share of the image that the 100-unit mark occupies. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.68, color: light.onPrimary, background: light.primary },
  { name: 'adaptive-icon', size: 1024, scale: 0.48, color: light.onPrimary },
  { name: 'notification-icon', size: 96, scale: 1, color: light.onPrimary },
  { name: 'splash-light', size: 1024, scale: 1, color: light.primary },
  { name: 'splash-dark', size: 1024, scale: 1, color: dark.primary },
];

/** A bell with a check mark cut out of it. */
function drawMark({ size, scale, color, background }: (typeof IMAGES)[number]): string {
  const extent = 100 / scale;
  const origin = (100 - extent) / 2;
  return `<body style="margin: 0; background: ${background ?? 'transparent'}">
    <svg width="${size}" height="${size}" viewBox="${origin} ${origin} ${extent} ${extent}" display="block">
      <mask id="hands">
        <rect width="100" height="100" fill="white" />
        <path d="M36 48 46 58 65 37" fill="none" stroke="black" stroke-width="7" stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      <g fill="${color}" mask="url(#hands)">
        <circle cx="50" cy="10" r="6" />
        <path d="M18 44a32 32 0 0 1 64 0v14c0 6 3 10 7 14a5 5 0 0 1-4 8H15a5 5 0 0 1-4-8c4-4 7-8 7-14z" />
        <path d="M38 85a12 11 0 0 0 24 0z" />
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(drawMark(image));
    await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
