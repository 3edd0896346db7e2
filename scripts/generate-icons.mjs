// Draws the app icon, splash image and notification icon in assets/ from the brand mark.
import { readFileSync } from 'node:fs';

import { launchChromium } from '../dev/backend/chromium.js';

const mark = JSON.parse(readFileSync('constants/brandMark.json', 'utf8'));
const { expo: appConfig } = JSON.parse(readFileSync('app.json', 'utf8'));

const AMBER = appConfig.android.adaptiveIcon.backgroundColor;
const [, { backgroundColor: NAVY }] = appConfig.plugins.find(
  (plugin) => plugin[0] === 'expo-splash-screen',
);

// `scale` keeps the letter inside the area that each platform leaves uncropped.
const IMAGES = [
  { name: 'icon', size: 1024, tile: AMBER, letter: NAVY },
  { name: 'adaptive-icon', size: 1024, letter: NAVY, scale: 0.66 },
  { name: 'splash-icon', size: 512, tile: AMBER, letter: NAVY, cornerRadius: mark.cornerRadius },
  { name: 'notification-icon', size: 96, letter: 'white', scale: 1.3 },
];

function createSvg({ size, tile = 'none', letter, cornerRadius = 0, scale = 1 }) {
  return `<svg width="${size}" height="${size}" viewBox="0 0 ${mark.size} ${mark.size}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${tile}"/>
    <mask id="letter"><g fill="none" transform="scale(${scale})" transform-origin="center">
      <path d="${mark.letterPath}" stroke="white" stroke-width="${mark.letterWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${mark.roadPath}" stroke="black" stroke-width="${mark.roadWidth}"
        stroke-dasharray="${mark.roadDashes}"/>
    </g></mask>
    <rect width="100%" height="100%" fill="${letter}" mask="url(#letter)"/>
  </svg>`;
}

const browser = await launchChromium();
const page = await browser.newPage();
for (const image of IMAGES) {
  await page.setContent(createSvg(image));
  await page.locator('svg').screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
}
await browser.close();
