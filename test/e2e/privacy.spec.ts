import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { pairFromScreenshot } from './support/pairingCode';
import { openPreview, type PreviewDriver } from './support/previewDriver';

/** Longer than any identifier or Moment text, and shorter than an encoded image or sound. */
const MAX_STORED_STRING_LENGTH = 64;

/** Pairs, raises a Moment, talks, soothes and ends. Returns the key of the pairing code. */
async function runFullSession(preview: PreviewDriver): Promise<string> {
  const { camera, viewer, page } = preview;
  await preview.startTrials();
  const pairingCode = await pairFromScreenshot(preview);
  await preview.startMonitoring();

  await preview.setCrying(true);
  await viewer.getText('Crying').waitFor();
  await preview.setCrying(false);

  await viewer.holdButton('Hold to talk');
  await viewer.getText('Release to listen').waitFor();
  await page.mouse.up();

  await viewer.tapButton('Soothe');
  await viewer.getText('Rain').click();
  await viewer.tapButton('Play on the Camera');
  await expect
    .poll(() => camera.handle.evaluate(({ services }) => services.soundPlayer.status.getValue()))
    .toBe('playing');

  await viewer.tapButton(/^End$/);
  await viewer.tapButton('End session');
  await viewer.tapButton('Done');
  return JSON.parse(pairingCode).key;
}

/** Strings and arrays of numbers are the only ways in which JSON can hold bytes. */
function findBinaryValues(json: string): unknown[] {
  const binaryValues: unknown[] = [];
  JSON.parse(json, (key, value) => {
    const isLongString = typeof value === 'string' && value.length > MAX_STORED_STRING_LENGTH;
    const isIndexedNumber = typeof value === 'number' && /^\d+$/.test(key);
    if (isLongString || isIndexedNumber) binaryValues.push(value);
    return value;
  });
  return binaryValues;
}

test('makes no request beyond localhost in a full session', async ({ page, previewUrl }) => {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  const preview = await openPreview(page, previewUrl);

  await runFullSession(preview);

  expect(new Set(urls.map((url) => new URL(url).hostname))).toEqual(new Set(['localhost']));
  const iceServers = await preview.handle.evaluate(({ left, right }) =>
    [left, right].flatMap(({ services }) =>
      services.webRtc.connections.flatMap((connection) => connection.getConfiguration().iceServers),
    ),
  );
  expect(iceServers).toEqual([]);
});

test('stores no key, image or audio in a full session', async ({ preview }) => {
  const key = await runFullSession(preview);

  for (const { handle } of [preview.camera, preview.viewer]) {
    const records = await handle.evaluate(({ services }) => Object.fromEntries(services.storage.entries));
    const storedText = Object.values(records).join();
    expect(Object.keys(records).sort()).toEqual(['summary', 'trial']);
    expect(records.summary).toContain('Crying');
    expect(storedText).not.toContain(key);
    expect(storedText).not.toContain(Buffer.from(key, 'base64').toString('hex'));
    expect(Object.values(records).flatMap(findBinaryValues)).toEqual([]);
    expect(await handle.evaluate(({ services }) => services.soundFiles.listFiles())).toEqual([]);
  }
  expect(await preview.page.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
});
