import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExport } from './expoCli';

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  const outputDirectory = createTemporaryDirectory();
  /** Relative to the project, with a leading slash. */
  let sourcePaths: string[];

  beforeAll(() => {
    runExport(platform, outputDirectory);
    const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const sourceMapPath = path.join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
    sourcePaths = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
  });

  test('reaches the native services and the screens from index.ts', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/src/native/createNativeServices.ts',
        '/src/screens/viewerLive/ViewerLiveScreen.tsx',
      ]),
    );
  });

  test('contains no dev, test, benchmark or script file', () => {
    const toolingPattern = /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\./;

    expect(sourcePaths.filter((sourcePath) => toolingPattern.test(sourcePath))).toEqual([]);
  });

  test.each(['react-native-web', 'react-dom', '@litertjs', '@noble'])(
    'does not contain %s',
    (packageName) => {
      expect(
        sourcePaths.filter((sourcePath) => sourcePath.includes(`/node_modules/${packageName}/`)),
      ).toEqual([]);
    },
  );
});
