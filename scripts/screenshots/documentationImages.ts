import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type SheetCell, writeContactSheet } from './contactSheet';
import { getFileName, type LayoutName, LAYOUTS } from './scenario';
import { SCENARIOS } from './scenarios';

const IMAGE_DIRECTORY = join(__dirname, '../../docs/images');
const SHEET_QUALITY = 70;
const OVERVIEW_QUALITY = 90;

const SHEET_FORMATS: Record<LayoutName, { scale: number; maxColumnCount: number }> = {
  phone: { scale: 0.7, maxColumnCount: 5 },
  small: { scale: 0.7, maxColumnCount: 6 },
  'large-text': { scale: 0.55, maxColumnCount: 6 },
  tablet: { scale: 0.35, maxColumnCount: 5 },
  landscape: { scale: 0.5, maxColumnCount: 3 },
  'tablet-landscape': { scale: 0.35, maxColumnCount: 3 },
};

const OVERVIEW_STATES = [
  { scenarioName: 'home', stateCaption: 'Trial active', caption: 'Choose a role' },
  { scenarioName: 'camera-setup', stateCaption: 'Waiting for Viewer', caption: 'Pair with a code' },
  { scenarioName: 'alerts', stateCaption: 'Crying', caption: 'Watch, listen and talk' },
  { scenarioName: 'summary', stateCaption: 'With a gap', caption: 'Read the Summary' },
  { scenarioName: 'sleep-sounds', stateCaption: 'Playing with a timer', caption: 'Play Sleep Sounds' },
];

function writeSheet(name: string, cells: SheetCell[], layout: LayoutName): Promise<void> {
  const { scale, maxColumnCount } = SHEET_FORMATS[layout];
  return writeContactSheet(join(IMAGE_DIRECTORY, `${name}.webp`), cells, {
    width: Math.round(LAYOUTS[layout].width * scale),
    height: Math.round(LAYOUTS[layout].height * scale),
    maxColumnCount,
    quality: SHEET_QUALITY,
  });
}

/** Writes one sheet per scenario, one per additional layout, and the README's overview. */
export async function writeDocumentationImages(screenshotDirectory: string): Promise<void> {
  function getPath(scenarioName: string, caption: string, layout: LayoutName): string {
    return join(screenshotDirectory, getFileName(scenarioName, caption, layout));
  }

  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  for (const { name, states } of SCENARIOS) {
    const cells = states.map(({ caption }) => ({ path: getPath(name, caption, 'phone'), caption }));
    await writeSheet(name, cells, 'phone');
  }

  for (const layout of Object.keys(LAYOUTS) as LayoutName[]) {
    const cells = SCENARIOS.flatMap(({ name, states }) =>
      states
        .filter(({ layouts }) => layouts?.includes(layout))
        .map(({ caption }) => ({ path: getPath(name, caption, layout), caption })),
    );
    if (cells.length > 0) await writeSheet(`layout-${layout}`, cells, layout);
  }

  const overviewCells = OVERVIEW_STATES.map(({ scenarioName, stateCaption, caption }) => ({
    path: getPath(scenarioName, stateCaption, 'phone'),
    caption,
  }));
  await writeContactSheet(join(IMAGE_DIRECTORY, 'overview.webp'), overviewCells, {
    ...LAYOUTS.phone,
    maxColumnCount: overviewCells.length,
    quality: OVERVIEW_QUALITY,
  });
}
