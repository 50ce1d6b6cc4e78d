// Renders mark.svg into the pictures that app.json and the web app's manifest name.
// Run `node apps/mobile/assets/render.mjs` after changing it.
import path from 'node:path';
import sharp from 'sharp';

const NAVY = '#18435A';

/** `share` is the part of the side that the mark takes. Android crops a launcher icon to its middle 61%, as a circle. */
const PICTURES = [
  { name: 'icon', side: 1024, share: 0.62, ground: NAVY },
  { name: 'adaptive-icon', side: 1024, share: 0.46 },
  { name: 'splash', side: 1024, share: 0.7 },
  { name: 'notification-icon', side: 96, share: 0.92, white: true },
  { name: 'favicon', side: 48, share: 0.8, ground: NAVY },
  { name: '../public/icon-192', side: 192, share: 0.62, ground: NAVY },
  { name: '../public/icon-512', side: 512, share: 0.54, ground: NAVY },
];

async function render({ name, side, share, ground, white }) {
  const margin = Math.round((side * (1 - share)) / 2);
  const picture = sharp(path.join(import.meta.dirname, 'mark.svg'))
    .resize(side - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: ground ?? '#FFFFFF00' });
  // The App Store refuses an icon with an alpha channel.
  if (ground) picture.flatten({ background: ground }).removeAlpha();
  if (white) picture.linear(0, 255);
  await picture.png().toFile(path.join(import.meta.dirname, `${name}.png`));
}

await Promise.all(PICTURES.map(render));
