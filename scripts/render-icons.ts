/** Renders the app icon, the adaptive icon and the splash image from `assets/brand-mark.svg`. */
import sharp from 'sharp';

import { lightColors } from '@/shared/theme/tokens';

const ICON_SIZE = 1024;

interface IconOptions {
  outputPath: string;
  markSize: number;
  /** SVG content drawn behind the mark. */
  background: string;
}

async function renderIcon({ outputPath, markSize, background }: IconOptions): Promise<void> {
  const mark = await sharp('assets/brand-mark.svg').resize(markSize).png().toBuffer();
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${background}</svg>`;
  await sharp(Buffer.from(canvas))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(outputPath);
}

const SQUARE_BACKGROUND = `<rect width="100%" height="100%" fill="${lightColors.primary}"/>`;
const CIRCLE_BACKGROUND = `<circle cx="50%" cy="50%" r="50%" fill="${lightColors.primary}"/>`;

void renderIcon({ outputPath: 'assets/icon.png', markSize: 960, background: SQUARE_BACKGROUND });
// Android shows only the central 61% of an adaptive icon under every mask.
void renderIcon({ outputPath: 'assets/adaptive-icon.png', markSize: 680, background: '' });
void renderIcon({ outputPath: 'assets/splash.png', markSize: 860, background: CIRCLE_BACKGROUND });
