import { getPortraitLayout } from './portraitLayout';

const PHONE = {
  screen: { width: 390, height: 844 },
  padding: { top: 55, bottom: 38 },
  aspectRatio: 4 / 3,
  isPanelExpanded: false,
  sheetAlertCount: 0,
};

test('a landscape picture spans the width above a regular panel', () => {
  expect(getPortraitLayout(PHONE)).toEqual({
    videoHeight: 292.5,
    isPanelCompact: false,
    isPillarboxed: false,
  });
});

test('a portrait picture is pillarboxed above a compact panel', () => {
  expect(getPortraitLayout({ ...PHONE, aspectRatio: 3 / 4 })).toEqual({
    videoHeight: 407,
    isPanelCompact: true,
    isPillarboxed: true,
  });
});

test('a sheet with banners leaves part of a small screen to the picture', () => {
  const screen = { width: 320, height: 568 };

  const { videoHeight } = getPortraitLayout({ ...PHONE, screen, isPanelExpanded: true, sheetAlertCount: 2 });

  expect(videoHeight).toBeGreaterThan(100);
});
