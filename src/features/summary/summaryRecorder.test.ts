import {
  createLiveSession,
  createPairedSession,
  launchApp,
  scheduleCry,
  type TestSession,
} from '../../../test/support/sessions';
import { closeSession, endSession } from '../session/commands';
import { selectSessionRoute } from '../session/selectors';
import { selectHasSummarySaveFailed, selectSummary } from './summarySlice';

async function createSessionWithCry() {
  const session = await createLiveSession();
  scheduleCry(session, 0);
  await session.clock.advanceTime(37_000);
  return session;
}

async function returnToHome({ camera, viewer, clock }: TestSession) {
  viewer.dispatch(endSession());
  await clock.advanceTime(0);
  for (const app of [camera, viewer]) app.dispatch(closeSession());
}

function relaunchViewer({ viewer }: TestSession) {
  viewer.dispose();
  return launchApp(viewer);
}

test('records times, counts, Moments and the end reason', async () => {
  const { viewer } = await createSessionWithCry();

  viewer.dispatch(endSession());

  expect(viewer.select(selectSummary)).toMatchObject({
    startedAt: '2027-01-10T13:00:01.000Z',
    endedAt: '2027-01-10T13:00:41.000Z',
    durationSec: 40,
    counts: { cry: 1, loudSound: 0, motion: 0, person: 0, empty: 0, pet: 0 },
    moments: [{ type: 'cry', text: 'Crying' }],
    gaps: [],
    endReason: 'user',
  });
});

test('measures the duration on the monotonic clock', async () => {
  const { viewer, clock } = await createLiveSession();

  clock.setWallTimeMs(clock.getWallTimeMs() - 3_600_000);
  viewer.dispatch(endSession());

  expect(viewer.select(selectSummary)?.durationSec).toBe(3);
});

test('loads a finished Summary at the next launch without opening it', async () => {
  const session = await createSessionWithCry();
  await returnToHome(session);

  const viewer = relaunchViewer(session);

  expect(viewer.select(selectSummary)).toEqual(session.viewer.select(selectSummary));
  expect(viewer.select(selectSessionRoute)).toBeNull();
});

test('opens the checkpoint with lost at the launch after a kill', async () => {
  const viewer = relaunchViewer(await createSessionWithCry());

  expect(viewer.select(selectSessionRoute)).toBe('Summary');
  expect(viewer.select(selectSummary)).toMatchObject({
    endReason: 'lost',
    durationSec: 30,
    counts: { cry: 1 },
  });
});

test('opens a checkpoint only once', async () => {
  const session = await createSessionWithCry();

  const viewer = relaunchViewer({ ...session, viewer: relaunchViewer(session) });

  expect(viewer.select(selectSessionRoute)).toBeNull();
});

test('keeps the previous Summary through a pairing that is not started', async () => {
  const session = await createSessionWithCry();
  await returnToHome(session);

  await createPairedSession(session);

  expect(relaunchViewer(session).select(selectSummary)?.counts.cry).toBe(1);
});

test('removes the previous Summary at Start even when the disk is full', async () => {
  const session = await createSessionWithCry();
  await returnToHome(session);
  session.viewer.services.storage.setDiskFull(true);

  await createLiveSession({}, session);

  expect(relaunchViewer(session).select(selectSummary)).toBeNull();
});

test('shows the Summary and reports the failure when it cannot be saved', async () => {
  const { viewer } = await createSessionWithCry();
  viewer.services.storage.setDiskFull(true);

  viewer.dispatch(endSession());

  expect([viewer.select(selectSummary)?.counts.cry, viewer.select(selectHasSummarySaveFailed)]).toEqual([
    1,
    true,
  ]);
});
