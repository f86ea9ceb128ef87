import { createTestNetwork } from '../../test/support/devices';
import { createLiveSession, launchApp } from '../../test/support/sessions';
import { pressTalk } from '../../src/features/session/commands';
import { selectSession } from '../../src/features/session/sessionSlice';
import { createFaultInjection } from './faultInjection';

async function createSessionWithFaultyViewer() {
  const network = createTestNetwork();
  const device = network.addDevice();
  const faults = createFaultInjection(device.services);
  const viewer = launchApp({ ...device, services: faults.services as typeof device.services });
  const camera = launchApp(network.addDevice());
  const { clock } = await createLiveSession({}, { network, clock: network.clock, camera, viewer });
  const getEndReasons = () => [camera, viewer].map((app) => app.select(selectSession).endReason);
  return { faults, viewer, clock, getEndReasons };
}

test('changes nothing until a fault is requested', async () => {
  const { clock, getEndReasons } = await createSessionWithFaultyViewer();

  await clock.advanceTime(10_000);

  expect(getEndReasons()).toEqual([null, null]);
});

test('a corrupted control frame ends both sides with decryptFail', async () => {
  const { faults, clock, getEndReasons } = await createSessionWithFaultyViewer();

  faults.corruptNextControlFrame();
  await clock.advanceTime(3_000);

  expect(getEndReasons()).toEqual(['decryptFail', 'decryptFail']);
});

test('a corrupted talk track ends both sides with decryptFail', async () => {
  const { faults, viewer, clock, getEndReasons } = await createSessionWithFaultyViewer();

  faults.corruptNextMediaTrack();
  viewer.dispatch(pressTalk());
  await clock.advanceTime(3_000);

  expect(getEndReasons()).toEqual(['decryptFail', 'decryptFail']);
});
