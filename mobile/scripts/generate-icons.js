// Renders the app's icons, splash image and favicon from assets/mark.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const projectDirectory = path.join(__dirname, '..');
const markSvg = readFileSync(path.join(projectDirectory, 'assets/mark.svg'), 'utf8');

// The system rounds the corners of an app icon itself.
const squareSvg = markSvg.replace(/ rx="\d+"/, '');
// Android shows only the central two thirds of an adaptive icon.
const foregroundSvg = markSvg
  .replace(/<rect id="tile"[^>]+>/, '')
  .replace('viewBox="0 0 64 64"', 'viewBox="-18 -18 100 100"');

function renderSvg(svg, size) {
  return sharp(Buffer.from(svg)).resize(size);
}

/** Android's themed icon uses the alpha channel alone: the white paper is opaque, its marks are not. */
async function renderMonochromeIcon(size) {
  const flattened = await renderSvg(foregroundSvg, size).flatten().png().toBuffer();
  const alphaChannel = await sharp(flattened).extractChannel('red').png().toBuffer();
  const create = { width: size, height: size, channels: 3, background: 'white' };
  return sharp({ create }).joinChannel(alphaChannel);
}

async function generateIcons() {
  const imagesByPath = {
    // The App Store refuses an icon with an alpha channel.
    'assets/icon.png': renderSvg(squareSvg, 1024).removeAlpha(),
    'assets/adaptive-icon.png': renderSvg(foregroundSvg, 1024),
    'assets/monochrome-icon.png': await renderMonochromeIcon(1024),
    'assets/mark.png': renderSvg(markSvg, 1024),
    'public/icons/icon-192.png': renderSvg(markSvg, 192),
    'public/icons/icon-512.png': renderSvg(markSvg, 512),
    'public/icons/maskable-512.png': renderSvg(squareSvg, 512),
  };
  for (const [relativePath, image] of Object.entries(imagesByPath)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(projectDirectory, relativePath));
  }
}

generateIcons();
