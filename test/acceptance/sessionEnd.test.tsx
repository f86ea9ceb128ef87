import { selectSessionState } from '../../src/features/session/sessionSlice';
import { selectSummary } from '../../src/features/summary/summarySlice';
import { relaunchApp, renderLiveSession, renderPairedSession } from '../support/renderApp';
import {
  activateButton,
  endSessionOnViewer,
  holdButton,
  installBackButton,
  releaseButton,
  simulateDetection,
} from '../support/screenActions';
import { readPairingCode } from '../support/sessions';

test('acceptance 10: starting a new session removes the previous Summary', async () => {
  const { camera, viewer } = await renderLiveSession();
  await simulateDetection(camera, 'cry', 5_000);
  await endSessionOnViewer(viewer);
  expect(viewer.screen.getByLabelText('Crying: 1')).toBeOnTheScreen();
  const previousSessionId = viewer.select(selectSummary)!.sessionId;
  await viewer.tapButton('Done');
  await camera.tapButton('Done');

  await camera.tapButton('Set up Camera');
  await viewer.tapButton('Set up Viewer');
  await viewer.scanCode(readPairingCode(camera));
  await viewer.advanceTime(1_000);
  await viewer.tapButton('Start Monitoring');

  expect(viewer.select(selectSummary)).toBeNull();
  expect([...viewer.services.storage.entries.values()].join('')).not.toContain(previousSessionId);
  await endSessionOnViewer(viewer);
  expect(viewer.screen.getByLabelText('Crying: 0')).toBeOnTheScreen();
});

test('cancelling the End confirmation keeps the session', async () => {
  const { viewer } = await renderLiveSession();

  await viewer.tapButton('End');
  await viewer.tapButton('Keep monitoring');

  expect(viewer.screen.queryByText('End this session?')).toBeNull();
  expect(viewer.select(selectSessionState)).toBe('live');
});

describe('Android’s back button', () => {
  const pressBack = installBackButton();

  test('asks before ending on Viewer Live', async () => {
    const { camera, viewer } = await renderLiveSession();

    camera.dispose();

    await pressBack(viewer);

    expect(viewer.screen.getByText('End this session?')).toBeOnTheScreen();
    expect(viewer.select(selectSessionState)).toBe('live');
  });

  test('asks before ending on Camera Active', async () => {
    const { camera, viewer } = await renderLiveSession();
    viewer.dispose();

    await pressBack(camera);

    expect(camera.screen.getByText('End this session?')).toBeOnTheScreen();
    expect(camera.select(selectSessionState)).toBe('live');
  });

  test('closes an open sheet first', async () => {
    const { viewer } = await renderLiveSession();
    await viewer.tapButton('Soothe');

    await pressBack(viewer);

    expect(viewer.screen.queryByRole('heading', { name: 'Soothe' })).toBeNull();
    expect(viewer.screen.queryByText('End this session?')).toBeNull();
  });
});

describe('Hold to Stop', () => {
  test('a press shorter than 1.5 s keeps the session', async () => {
    const { camera } = await renderLiveSession();

    await holdButton(camera, 'Hold to Stop');
    await camera.advanceTime(1_400);
    await releaseButton(camera, 'Hold to Stop');
    await camera.advanceTime(2_000);

    expect(camera.screen.getByText('Monitoring')).toBeOnTheScreen();
  });

  test('a press of 1.5 s ends the session, and the Viewer must acknowledge it', async () => {
    const { camera, viewer } = await renderLiveSession();

    await holdButton(camera, 'Hold to Stop');
    await camera.advanceTime(1_500);

    expect(camera.screen.getByText('You ended this session.')).toBeOnTheScreen();
    expect(viewer.screen.getByText('Monitoring stopped')).toBeOnTheScreen();
    await viewer.tapButton('Got it');
    expect(viewer.screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('a screen reader stops through a confirmation', async () => {
    const { camera } = await renderLiveSession();

    await activateButton(camera, 'Hold to Stop');
    await camera.tapButton('End session');

    expect(camera.select(selectSessionState)).toBe('ended');
  });
});

describe('Summary', () => {
  test('shows the duration', async () => {
    const { viewer } = await renderLiveSession();
    await viewer.advanceTime(97_000);

    await endSessionOnViewer(viewer);

    expect(viewer.screen.getByRole('heading', { name: 'Summary, 1 min 40 s' })).toBeOnTheScreen();
  });

  test('marks a disabled detector as off', async () => {
    const { viewer } = await renderLiveSession();

    await endSessionOnViewer(viewer);

    expect(viewer.screen.getByLabelText('Pets: Off')).toBeOnTheScreen();
  });

  test('states the length of an unmonitored gap', async () => {
    const { viewer } = await renderLiveSession();
    viewer.host.setLinkUp(false);
    await viewer.advanceTime(20_000);
    viewer.host.setLinkUp(true);
    await viewer.advanceTime(5_000);

    await endSessionOnViewer(viewer);

    expect(viewer.screen.getByText(/Not monitored for 2\d s$/)).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const { viewer } = await renderLiveSession();
    viewer.services.storage.setDiskFull(true);

    await endSessionOnViewer(viewer);

    expect(viewer.screen.getByText('This Summary wasn’t saved')).toBeOnTheScreen();
  });

  test('opens with lost after the Viewer was killed', async () => {
    const { viewer } = await renderLiveSession();

    const relaunchedViewer = await relaunchApp(viewer);

    expect(relaunchedViewer.screen.getByText('Connection lost')).toBeOnTheScreen();
  });

  test('is replaced by a pairing failure when decryption fails before Start', async () => {
    const { camera, viewer } = await renderPairedSession();

    camera.host.corruptNextWrite();
    await viewer.advanceTime(3_000);

    expect(viewer.screen.getByRole('heading', { name: 'Pairing stopped' })).toBeOnTheScreen();
  });
});
