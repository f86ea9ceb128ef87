import { sizes, spacing } from '../../ui/tokens';

/** Panel heights without the bottom padding. */
const REGULAR_PANEL_HEIGHT = 384;
const COMPACT_PANEL_HEIGHT = 284;
const EXPANDED_PANEL_HEIGHT = 400;
const ALERT_HEIGHT = 80;
/** The video keeps this fraction of the height below the header, whatever the panel needs. */
const MIN_VIDEO_FRACTION = 0.26;
const MIN_PILLARBOX_WIDTH = 24;

interface PortraitLayoutInput {
  screen: { width: number; height: number };
  padding: { top: number; bottom: number };
  /** Width divided by height of the picture. */
  aspectRatio: number;
  /** True for a sheet, a fault or large text, which need more height than the controls. */
  isPanelExpanded: boolean;
  /** The number of banners above an open sheet. */
  sheetAlertCount: number;
}

interface PortraitLayout {
  videoHeight: number;
  isPanelCompact: boolean;
  isPillarboxed: boolean;
}

/** Divides a portrait screen between the whole picture and the panel below it. */
export function getPortraitLayout({
  screen,
  padding,
  aspectRatio,
  isPanelExpanded,
  sheetAlertCount,
}: PortraitLayoutInput): PortraitLayout {
  const availableHeight = screen.height - padding.top - sizes.target - spacing.sm - padding.bottom;
  const minPanelHeight = isPanelExpanded
    ? EXPANDED_PANEL_HEIGHT + sheetAlertCount * ALERT_HEIGHT
    : COMPACT_PANEL_HEIGHT;
  const maxVideoHeight = Math.max(availableHeight - minPanelHeight, availableHeight * MIN_VIDEO_FRACTION);
  const videoHeight = Math.min(screen.width / aspectRatio, maxVideoHeight);
  return {
    videoHeight,
    isPanelCompact: availableHeight - videoHeight < REGULAR_PANEL_HEIGHT,
    isPillarboxed: screen.width - videoHeight * aspectRatio >= 2 * MIN_PILLARBOX_WIDTH,
  };
}
