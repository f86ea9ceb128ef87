import type { ComponentType } from 'react';

import { soundLevelReceived } from '../../src/features/session/soundLevelSlice';
import { SessionClock } from '../../src/screens/shared/SessionClock';
import { LevelMeter } from '../../src/screens/viewerLive/LevelMeter';
import { SoundHistory } from '../../src/screens/viewerLive/SoundHistory';
import { renderLiveSession, type RenderedApp } from '../support/renderApp';

/**
 * Runs `action` and counts the host views that rendered again, inside and outside `components`. A view
 * that renders again has a new props object.
 */
async function countRenderedViews(
  app: RenderedApp,
  components: ComponentType<never>[],
  action: () => Promise<void>,
) {
  const listViews = (root = app.screen.root) => root.findAll((node) => typeof node.type === 'string');
  const previousProps = new Set(listViews().map((view) => view.props));
  const countChanged = (views: ReturnType<typeof listViews>) =>
    views.filter((view) => !previousProps.has(view.props)).length;

  await action();

  const roots = components.flatMap((component) => app.screen.root.findAllByType(component as ComponentType));
  const insideCount = countChanged(roots.flatMap((root) => listViews(root)));
  return { insideCount, outsideCount: countChanged(listViews()) - insideCount };
}

test('a level change renders only the level meter', async () => {
  const { viewer } = await renderLiveSession();

  const counts = await countRenderedViews(viewer, [LevelMeter], () =>
    viewer.runAction(() => viewer.dispatch(soundLevelReceived(0.9))),
  );

  expect(counts.insideCount).toBeGreaterThan(0);
  expect(counts.outsideCount).toBe(0);
});

test('30 s of monitoring render only the clock, the history and the meter on Viewer Live', async () => {
  const { viewer } = await renderLiveSession();

  const counts = await countRenderedViews(viewer, [SessionClock, SoundHistory, LevelMeter], () =>
    viewer.advanceTime(30_000),
  );

  expect(viewer.screen.getByText('0:33')).toBeOnTheScreen();
  expect(counts.outsideCount).toBe(0);
});

test('30 s of monitoring render only the clock on Camera Active', async () => {
  const { camera } = await renderLiveSession();

  const counts = await countRenderedViews(camera, [SessionClock], () => camera.advanceTime(30_000));

  expect(counts).toEqual({ insideCount: 1, outsideCount: 0 });
});
