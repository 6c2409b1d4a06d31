// Redraws every icon from app/public/icon.svg: npx tsx scripts/draw-icons.ts
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const icon = readFileSync('app/public/icon.svg', 'utf8');
const withoutGround = icon.replace(/<rect id="ground"[^>]*>/, '');
const rounded = icon.replace('id="ground"', 'rx="22"');

const draw = (svg: string, size: number): sharp.Sharp => sharp(Buffer.from(svg), { density: size }).resize(size);

// The App Store refuses an icon with an alpha channel.
await draw(icon, 1024).removeAlpha().toFile('app/assets/icon.png');
// Android crops an adaptive icon to the middle two thirds.
await draw(withoutGround.replace('0 0 100 100', '-12 -12 124 124'), 1024).toFile('app/assets/adaptive-icon.png');
await draw(rounded, 512).toFile('app/assets/splash.png');
for (const size of [192, 512]) await draw(icon, size).toFile(`app/public/icon-${size}.png`);
