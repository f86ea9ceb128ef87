import jsQR from 'jsqr';

/** Smaller SVG elements are icons. */
const MIN_CODE_SIZE = 100;
const RASTER_SIZE = 480;
const QUIET_ZONE_SIZE = 24;

interface VisibleQrCode {
  text: string;
  imageUrl: string;
}

async function decodeSvg(svg: SVGSVGElement): Promise<VisibleQrCode | null> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const context = new OffscreenCanvas(RASTER_SIZE, RASTER_SIZE).getContext('2d', {
    willReadFrequently: true,
  })!;
  const codeSize = RASTER_SIZE - 2 * QUIET_ZONE_SIZE;
  context.fillStyle = 'white';
  context.fillRect(0, 0, RASTER_SIZE, RASTER_SIZE);
  context.drawImage(image, QUIET_ZONE_SIZE, QUIET_ZONE_SIZE, codeSize, codeSize);

  const { data } = context.getImageData(0, 0, RASTER_SIZE, RASTER_SIZE);
  const code = jsQR(data, RASTER_SIZE, RASTER_SIZE, { inversionAttempts: 'dontInvert' });
  return code && { text: code.data, imageUrl: image.src };
}

/** Rasterizes each large, square SVG element of `screen` and returns the first that is a QR code. */
export async function findQrCode(screen: Document): Promise<VisibleQrCode | null> {
  for (const svg of screen.querySelectorAll('svg')) {
    if (svg.clientWidth < MIN_CODE_SIZE || svg.clientWidth !== svg.clientHeight) continue;
    const code = await decodeSvg(svg);
    if (code !== null) return code;
  }
  return null;
}
