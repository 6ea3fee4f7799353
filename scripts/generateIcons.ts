// Renders the app icons and splash images in assets/ from the mark in src/theme/createLogoSvg.ts.
import { chromium } from '@playwright/test';

import { PALETTES } from '../src/theme/colors';
import { createLogoSvg, LOGO_COLORS } from '../src/theme/createLogoSvg';
import { findChromium } from './findChromium';

const { dark, light } = LOGO_COLORS;
const white = { brand: 'white', foreground: 'white', teal: 'white', yellow: 'white' };

// widthPercent keeps the mark inside Android's circular safe zone where the image is masked.
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    widthPercent: 80,
    colors: dark,
    background: `linear-gradient(160deg, ${PALETTES.dark.divider}, ${PALETTES.dark.canvas} 70%)`,
  },
  { name: 'adaptive-icon', size: 1024, widthPercent: 55, colors: dark },
  { name: 'monochrome-icon', size: 1024, widthPercent: 55, colors: white },
  { name: 'notification-icon', size: 96, widthPercent: 96, colors: white },
  { name: 'splash-dark', size: 1024, widthPercent: 68, colors: dark },
  { name: 'splash-light', size: 1024, widthPercent: 68, colors: light },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, widthPercent, colors, background = 'none' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${widthPercent}%">${createLogoSvg(colors)}</div>
      </body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
