import { parseArgs } from 'node:util';

import { SENSITIVITIES } from '../src/protocol/moment';
import { openMediaFile } from './detect/mediaFile';
import { createNodeClassifiers } from './detect/nodeClassifiers';
import { replayRecording } from './detect/replayRecording';

const USAGE = `Usage: MODEL_DIRECTORY=DIRECTORY npm run detect -- [--sensitivity ${SENSITIVITIES.join('|')}] [--pets] FILE...`;

function parseCommandLine() {
  const { values, positionals: files } = parseArgs({
    options: {
      sensitivity: { type: 'string', default: 'medium' },
      pets: { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  const sensitivity = SENSITIVITIES.find((level) => level === values.sensitivity);
  if (!sensitivity) {
    throw new Error(`--sensitivity "${values.sensitivity}" is not one of ${SENSITIVITIES.join(', ')}`);
  }
  if (files.length === 0) {
    throw new Error('No FILE was given');
  }
  return { files, sensitivity, detectors: { pet: values.pets } };
}

/** Prints one JSON line per file. A file that fails is named on stderr and does not stop the others. */
async function detectInFiles(): Promise<void> {
  const { files, ...options } = parseCommandLine();
  const classifiers = createNodeClassifiers(process.env.MODEL_DIRECTORY);
  for (const file of files) {
    try {
      const moments = await replayRecording(await openMediaFile(file), { ...options, classifiers });
      console.log(JSON.stringify({ file, moments }));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

detectInFiles().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
