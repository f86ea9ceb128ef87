import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import models from '../../src/native/tflite/models.json';

const MODEL_DIRECTORY = process.env.MODEL_DIRECTORY;
if (!MODEL_DIRECTORY) throw new Error('MODEL_DIRECTORY is not set');

test.each(Object.values(models))(
  'measures the $fileName that the Android build pins',
  ({ fileName, sha256 }) => {
    const bytes = readFileSync(join(MODEL_DIRECTORY, fileName));

    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  },
);
