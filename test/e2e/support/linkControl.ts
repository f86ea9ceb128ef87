import type { PreviewDriver } from './previewDriver';

/** DevTools ignores `packetLoss` unless the connection is also throttled. These limits are negligible. */
const THROTTLING = { offline: false, latency: 1, downloadThroughput: 1e8, uploadThroughput: 1e8 };

interface LinkControl {
  /** While the link is down, every TCP segment and UDP packet between the phones is dropped silently. */
  setLinkUp(isUp: boolean): Promise<void>;
}

/** Call it before pairing, because DevTools affects only the UDP sockets that are opened afterwards. */
export async function createLinkControl({ page, camera, viewer }: PreviewDriver): Promise<LinkControl> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  for (const { handle } of [camera, viewer]) {
    await handle.evaluate((phone) => phone.dropsFramesWhileUnreachable.setValue(false));
  }

  async function setLinkUp(isUp: boolean): Promise<void> {
    await devTools.send('Network.emulateNetworkConditions', { ...THROTTLING, packetLoss: isUp ? 0 : 100 });
    await viewer.handle.evaluate((phone, value) => phone.host.setLinkUp(value), isUp);
  }

  await setLinkUp(true);
  return { setLinkUp };
}
