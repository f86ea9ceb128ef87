import type { Classification } from '../../src/services/classifiers';
import type { DeviceSnapshot } from './deviceProtocol';
import type { NamespaceNetwork } from './namespaceNetwork';
import { type NetworkSession, runLiveSession } from './networkSession';

const RESET_STATEMENT = 'meta l4proto tcp reject with tcp reset';

function isReconnecting({ states }: DeviceSnapshot): boolean {
  return states.at(-1) === 'reconnecting';
}

function hasEnded({ endReason }: DeviceSnapshot): boolean {
  return endReason !== null;
}

async function addFaultInBothDirections(network: NamespaceNetwork, statement: string) {
  await network.addFault('camera', 'viewer', statement);
  await network.addFault('viewer', 'camera', statement);
}

/** Resolves once the Camera has a Moment of `type`. A cry then extends its Moment once a second. */
async function startEvent({ camera }: NetworkSession, type: Classification['type']) {
  camera.sendCommand({ type: 'setConfidence', classification: type, confidence: 0.9 });
  await camera.waitForSnapshot(({ moments }) => moments.some((moment) => moment.type === type));
}

/** Waits for live media, then ends the session on the Camera and compares what both sides recorded. */
async function expectRecovery({ camera, viewer }: NetworkSession, expectedMomentTypes: string[]) {
  await viewer.waitForSnapshot(
    ({ liveStatus, alarmingFaultId }) => liveStatus === 'live' && !alarmingFaultId,
  );
  // An update that is created from now on proves that the current connection has delivered all before it.
  const { momentUpdates } = await camera.waitForSnapshot(({ states }) => states.at(-1) === 'live');
  const lastDurationSec = momentUpdates.findLast(({ type }) => type === 'cry')?.durationSec ?? 0;
  await viewer.waitForSnapshot(({ moments }) =>
    moments.some(({ type, durationSec }) => type === 'cry' && durationSec > lastDurationSec + 1),
  );

  camera.sendCommand({ type: 'endSession' });
  const [cameraEnd, viewerEnd] = await Promise.all(
    [camera, viewer].map((device) => device.waitForSnapshot(hasEnded)),
  );

  expect([cameraEnd!.endReason, viewerEnd!.endReason]).toEqual(['user', 'peerEnded']);
  expect(viewerEnd!.moments.map(({ type }) => type)).toEqual(expect.arrayContaining(expectedMomentTypes));
  expect(viewerEnd!.moments).toEqual(cameraEnd!.moments);
  expectSubsequence(viewerEnd!.momentUpdates, cameraEnd!.momentUpdates);
}

/** Fails if `received` repeats or reorders an entry of `sent`. A superseded update may be absent. */
function expectSubsequence(received: object[], sent: object[]) {
  const remaining = sent.map((entry) => JSON.stringify(entry));
  for (const entry of received.map((value) => JSON.stringify(value))) {
    expect(remaining).toContain(entry);
    remaining.splice(0, remaining.indexOf(entry) + 1);
  }
}

// The tests that wait for the 60 s outage deadline come first, so that the others run meanwhile.
test.concurrent('ends both sides with lost when packets are dropped beyond the outage deadline', () =>
  runLiveSession(async ({ network, camera, viewer }) => {
    await addFaultInBothDirections(network, 'drop');

    expect(await viewer.waitForSnapshot(hasEnded)).toMatchObject({
      endReason: 'lost',
      alarmingFaultId: 'sessionEnded',
    });
    expect(await camera.waitForSnapshot(hasEnded)).toMatchObject({ endReason: 'lost' });
  }),
);

test.concurrent('alarms and ends the Viewer with lost when the Camera is killed', () =>
  runLiveSession(async ({ camera, viewer }) => {
    camera.killProcess();

    expect(await viewer.waitForSnapshot(isReconnecting)).toMatchObject({ alarmingFaultId: 'connectionLost' });
    expect(await viewer.waitForSnapshot(hasEnded)).toMatchObject({
      endReason: 'lost',
      alarmingFaultId: 'sessionEnded',
    });
  }),
);

test.concurrent('ends the Camera with lost and without an alarm when the Viewer is killed', () =>
  runLiveSession(async ({ camera, viewer }) => {
    viewer.killProcess();

    expect(await camera.waitForSnapshot(hasEnded)).toMatchObject({
      endReason: 'lost',
      alarmingFaultId: null,
    });
  }),
);

test.concurrent.each([
  ['in both directions', (network: NamespaceNetwork) => addFaultInBothDirections(network, 'drop')],
  ['from the Camera only', (network: NamespaceNetwork) => network.addFault('camera', 'viewer', 'drop')],
  ['from the Viewer only', (network: NamespaceNetwork) => network.addFault('viewer', 'camera', 'drop')],
])('alarms, resumes and delivers each Moment once when packets are dropped %s', (_direction, addFault) =>
  runLiveSession(async (session) => {
    const { network, viewer } = session;
    await startEvent(session, 'cry');

    await addFault(network);
    const [duringOutage] = await Promise.all([
      viewer.waitForSnapshot(isReconnecting),
      startEvent(session, 'pet'),
    ]);
    await network.clearFaults();

    expect(duringOutage.alarmingFaultId).toBe('connectionLost');
    await expectRecovery(session, ['cry', 'pet']);
  }),
);

test.concurrent('keeps the session and delivers each Moment once through 20% packet loss', () =>
  runLiveSession(async (session) => {
    const { network, camera } = session;

    await addFaultInBothDirections(network, 'numgen random mod 100 lt 20 counter drop');
    await Promise.all([startEvent(session, 'cry'), startEvent(session, 'pet')]);
    await camera.waitForSnapshot(({ moments }) => moments.some(({ durationSec }) => durationSec >= 15));
    const droppedPacketCount = await network.readFaultPacketCount('viewer');
    await network.clearFaults();

    expect(droppedPacketCount).toBeGreaterThan(0);
    await expectRecovery(session, ['cry', 'pet']);
  }),
);

test.concurrent('opens a new connection and delivers each Moment once after a TCP reset', () =>
  runLiveSession(async (session) => {
    const { network, viewer } = session;
    await startEvent(session, 'cry');
    const { connectionAttemptCount } = await viewer.waitForSnapshot();

    await addFaultInBothDirections(network, RESET_STATEMENT);
    await viewer.waitForSnapshot((snapshot) => snapshot.connectionAttemptCount > connectionAttemptCount);
    await startEvent(session, 'pet');
    await network.clearFaults();

    await expectRecovery(session, ['cry', 'pet']);
  }),
);

test.concurrent('stays live while a third host opens malformed and idle connections', () =>
  runLiveSession(async (session) => {
    const thirdHost = session.startThirdHost();

    await thirdHost.waitForSnapshot(({ closedMalformedCount }) => closedMalformedCount >= 50);
    await thirdHost.waitForSnapshot(({ closedIdleCount }) => closedIdleCount >= 500);
    await startEvent(session, 'cry');

    await expectRecovery(session, ['cry']);
    expect((await session.viewer.waitForSnapshot()).states).not.toContain('reconnecting');
  }),
);

test.concurrent("resumes while a third host's idle connections fill the Camera's pending slots", () =>
  runLiveSession(async (session) => {
    const { network, viewer } = session;
    await session.startThirdHost().waitForSnapshot(({ closedIdleCount }) => closedIdleCount > 0);

    await addFaultInBothDirections(network, 'drop');
    await Promise.all([viewer.waitForSnapshot(isReconnecting), startEvent(session, 'cry')]);
    await network.clearFaults();

    await expectRecovery(session, ['cry']);
  }),
);
