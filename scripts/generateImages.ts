/** Renders assets/illustrations/source/*.svg to the WebP illustrations and the PNG app icons. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const SOURCE_DIRECTORY = path.join(ILLUSTRATION_DIRECTORY, 'source');
const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');

/** Pixels per SVG unit: sharp at 3x on a large phone, and at 2x when a tablet draws it twice as wide. */
const ILLUSTRATION_SCALE = 4;
const ILLUSTRATION_SCALE_OVERRIDES: Record<string, number> = { 'app-icon': 0.5, 'starry-sky': 3 };
const ICON_SIZE = 1024;
/** Android keeps the central 66 dp of a 108 dp adaptive icon under every mask. */
const ADAPTIVE_ICON_SCALE = 0.64;

function renderSvg(svg: string, scale: number) {
  return sharp(Buffer.from(svg), { density: 72 * scale });
}

function readSource(name: string): Promise<string> {
  return readFile(path.join(SOURCE_DIRECTORY, `${name}.svg`), 'utf8');
}

async function generateIllustration(name: string): Promise<void> {
  // Lossy WebP turns the dark gradients into visible bands.
  await renderSvg(await readSource(name), ILLUSTRATION_SCALE_OVERRIDES[name] ?? ILLUSTRATION_SCALE)
    .webp({ lossless: true, effort: 6 })
    .toFile(path.join(ILLUSTRATION_DIRECTORY, `${name}.webp`));
}

function splitIconLayers(svg: string) {
  const [header, background, baby, moon] = svg.split(
    /(?<=<\/defs>)|<!-- swaddled-baby -->|<!-- crescent -->|<\/svg>/,
  );
  if (!header || !background || !baby || !moon) {
    throw new Error('app-icon.svg must contain </defs> and the comments "swaddled-baby" and "crescent"');
  }
  return { header, background, baby, moon };
}

function scaleAroundCenter(markup: string, scale: number): string {
  const offset = (ICON_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markup}</g>`;
}

async function generateIcons(): Promise<void> {
  const { header, background, baby, moon } = splitIconLayers(await readSource('app-icon'));
  const silhouette = moon.replace(/fill="[^"]+"/g, 'fill="#FFFFFF"').replace(/ opacity="[^"]+"/g, '');
  const icons = [
    // The App Store refuses an icon with an alpha channel.
    { name: 'icon', markup: background + baby + moon, isOpaque: true },
    { name: 'adaptive-background', markup: background, isOpaque: true },
    { name: 'adaptive-foreground', markup: scaleAroundCenter(baby + moon, ADAPTIVE_ICON_SCALE) },
    { name: 'adaptive-monochrome', markup: scaleAroundCenter(silhouette, ADAPTIVE_ICON_SCALE) },
    { name: 'notification', markup: scaleAroundCenter(silhouette, 1.25), size: 96 },
    { name: 'splash', markup: baby + moon },
  ];

  for (const { name, markup, isOpaque = false, size = ICON_SIZE } of icons) {
    const image = renderSvg(`${header}${markup}</svg>`, size / ICON_SIZE);
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(ICON_DIRECTORY, `${name}.png`));
  }
}

async function main(): Promise<void> {
  await generateIcons();
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    await generateIllustration(path.basename(fileName, '.svg'));
  }
}

void main();
