import sharp, { type OverlayOptions } from 'sharp';

import { colors } from '../../src/ui/tokens';

const FONT_PATH = require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');
const BACKGROUND_COLOR = '#1B1D29';
const GAP = 24;
const CAPTION_HEIGHT = 44;

export interface SheetCell {
  path: string;
  caption: string;
}

interface SheetOptions {
  /** The size in pixels at which each picture is drawn. */
  width: number;
  height: number;
  maxColumnCount: number;
  quality: number;
}

/** Returns the picture at `path` with the rounded corners and the outline of a phone. */
function renderPicture(path: string, { width, height }: SheetOptions): Promise<Buffer> {
  const createRectangle = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}">
        <rect width="100%" height="100%" rx="${Math.min(width, height) / 16}" ${attributes} />
      </svg>`,
    );
  return sharp(path)
    .resize(width, height)
    .composite([
      { input: createRectangle(`fill="none" stroke="${colors.surfaceSelected}" stroke-width="3"`) },
      { input: createRectangle(''), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();
}

function renderCaption(caption: string, width: number): Promise<Buffer> {
  const text = `<span foreground="${colors.textSecondary}">${caption}</span>`;
  const font = `Nunito Bold ${width > 300 ? 20 : 15}`;
  return sharp({ text: { text, font, fontfile: FONT_PATH, width, rgba: true } })
    .png()
    .toBuffer();
}

/** Writes `cells` as a captioned grid to the WebP file at `outputPath`. */
export async function writeContactSheet(outputPath: string, cells: SheetCell[], options: SheetOptions) {
  const rowCount = Math.ceil(cells.length / options.maxColumnCount);
  const columnCount = Math.ceil(cells.length / rowCount);
  const columnPitch = options.width + GAP;
  const rowPitch = options.height + CAPTION_HEIGHT + GAP / 2;
  const overlays: OverlayOptions[] = [];

  for (const [index, { path, caption }] of cells.entries()) {
    const left = GAP + (index % columnCount) * columnPitch;
    const top = GAP + Math.floor(index / columnCount) * rowPitch;
    overlays.push(
      { input: await renderPicture(path, options), left, top },
      { input: await renderCaption(caption, options.width), left: left + 4, top: top + options.height + 12 },
    );
  }

  const size = { width: GAP + columnCount * columnPitch, height: GAP + rowCount * rowPitch };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(overlays)
    .webp({ quality: options.quality, effort: 6, smartSubsample: true })
    .toFile(outputPath);
}
