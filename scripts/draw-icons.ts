// Draws the app's icons for the phones and the web. Run `npx tsx scripts/draw-icons.ts` after changing the mark.
import path from 'node:path';
import sharp from 'sharp';

import { HEART_PATH, RIPPLE_PATHS, RIPPLE_WIDTH } from '../constants/mark';
import { HEART } from '../constants/theme';

type Icon = {
  name: string;
  pixels: number;
  markScale: number;
  markColor?: string;
  cornerRadius?: number;
  inFirstLoad?: boolean;
};

/** An icon without `cornerRadius` has no ground. The adaptive one, also the splash, keeps to Android's safe middle. */
const ICONS: Icon[] = [
  { name: 'assets/images/icon', pixels: 1024, markScale: 0.9, cornerRadius: 0 },
  { name: 'assets/images/adaptive-icon', pixels: 1024, markScale: 0.62, markColor: HEART.gradient[1] },
  { name: 'public/icons/favicon', pixels: 64, markScale: 1, cornerRadius: 24 },
  { name: 'assets/images/notification-icon', pixels: 96, markScale: 1.08 },
  { name: 'public/icons/192', pixels: 192, markScale: 0.9, cornerRadius: 24, inFirstLoad: true },
  { name: 'public/icons/512', pixels: 512, markScale: 0.9, cornerRadius: 24 },
  { name: 'public/icons/maskable', pixels: 512, markScale: 0.75, cornerRadius: 0 },
  { name: 'public/icons/apple', pixels: 180, markScale: 0.9, cornerRadius: 0 },
  { name: 'public/icons/badge', pixels: 96, markScale: 1.08 },
];

function drawing({ pixels, markScale, markColor = HEART.glyph, cornerRadius }: Icon): string {
  const stops = HEART.gradient.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  const ripples = RIPPLE_PATHS.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <linearGradient id="rose" x1="0.2" y1="0" x2="0.8" y2="1">${stops.join('')}</linearGradient>
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#rose)"/>`}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${HEART_PATH}" fill="${markColor}"/>
      <g fill="none" stroke="${markColor}" stroke-width="${RIPPLE_WIDTH}" stroke-linecap="round">${ripples.join('')}</g>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(drawing(icon)));
  // The App Store refuses an icon with an alpha channel.
  if (icon.cornerRadius === 0) image.removeAlpha();
  void image
    .png({ compressionLevel: 9, palette: icon.inFirstLoad })
    .toFile(path.join(__dirname, '..', `${icon.name}.png`));
}
