import { createUniformFrameSource } from '../../dev/fakes/captureSources';
import { momentReceived, selectMoments } from '../../src/features/session/momentsSlice';
import { renderLiveSession, renderPairedSession } from '../support/renderApp';
import { rotateToLandscape, simulateDetection } from '../support/screenActions';

test('acceptance 7: 5 s of crying raises a banner and a text Moment, and stores no image', async () => {
  const { camera, viewer } = await renderLiveSession();

  await simulateDetection(camera, 'cry', 5_000);
  expect(viewer.screen.getByRole('alert')).toHaveTextContent(/^Crying/);

  await viewer.tapButton('Dismiss alert');
  await viewer.tapButton('Moments, 1');
  expect(viewer.screen.getByText('Crying')).toBeOnTheScreen();
  expect(viewer.screen.getByText(/^\d{1,2}:\d\d [AP]M$/)).toBeOnTheScreen();

  await viewer.advanceTime(60_000);
  for (const { services } of [camera, viewer]) {
    expect([...services.storage.entries.values()].join('').length).toBeLessThan(1_000);
    expect(services.soundFiles.files.size).toBe(0);
  }
});

test('acceptance 8: a pet creates no Moment while pet detection is off', async () => {
  const { camera, viewer } = await renderLiveSession();

  await simulateDetection(camera, 'pet', 10_000);
  await viewer.tapButton('Moments');

  expect(viewer.screen.getByText('No Moments yet')).toBeOnTheScreen();
  expect(viewer.select(selectMoments)).toEqual([]);
});

test('a pet creates a Moment after Pets is switched on', async () => {
  const { camera, viewer } = await renderPairedSession();
  await viewer.tapButton('Pets', 'switch');
  await viewer.tapButton('Start Monitoring');

  await simulateDetection(camera, 'pet', 10_000);

  expect(viewer.screen.getByRole('button', { name: 'Moments, 1' })).toBeOnTheScreen();
});

test('the Crying banner is visible above the Soothe sheet', async () => {
  const { camera, viewer } = await renderLiveSession();
  await viewer.tapButton('Soothe');

  await simulateDetection(camera, 'cry', 5_000);

  expect(viewer.screen.getByText('Crying')).toBeVisible();
  expect(viewer.screen.getByRole('heading', { name: 'Soothe' })).toBeVisible();
});

test('the Crying banner is visible in landscape', async () => {
  const { camera, viewer } = await renderLiveSession();
  await rotateToLandscape(viewer);

  await simulateDetection(camera, 'cry', 5_000);

  expect(viewer.screen.getByText('Crying')).toBeVisible();
});

test('times follow the 24-hour setting', async () => {
  const { camera, viewer } = await renderLiveSession();
  viewer.services.display.set24HourClock(true);

  await simulateDetection(camera, 'cry', 5_000);

  expect(viewer.screen.getByText(/^Since \d\d:\d\d · \d s$/)).toBeOnTheScreen();
});

test('the drawer mounts a bounded number of rows for 1,400 Moments', async () => {
  const { viewer } = await renderLiveSession();
  await viewer.runAction(() => {
    for (let index = 0; index < 1_400; index += 1) {
      const at = new Date(index * 31_000).toISOString();
      viewer.dispatch(
        momentReceived({
          id: `${index}`,
          sessionId: 's',
          type: 'motion',
          at,
          durationSec: 8,
          text: 'Motion',
        }),
      );
    }
  });

  await viewer.tapButton('Moments, 99+');

  expect(viewer.screen.getAllByText('Lasted 8 s').length).toBeLessThan(50);
});

test('a dark frame shows "Too dark to see"', async () => {
  const { camera, viewer } = await renderLiveSession();

  camera.services.captureTap.setFrameSource(createUniformFrameSource(2));
  await viewer.advanceTime(10_000);

  expect(viewer.screen.getByText('Too dark to see')).toBeOnTheScreen();
});

test('unavailable detectors stay listed after their warning is dismissed', async () => {
  const { camera, viewer } = await renderLiveSession();
  camera.services.classifiers.setFault('image', 'requestError');
  await viewer.advanceTime(30_000);

  await viewer.tapButton('Dismiss warning');

  expect(viewer.screen.getByText('Unavailable: People, Empty frame')).toBeOnTheScreen();
});
