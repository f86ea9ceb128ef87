import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../features/hooks';
import { selectDevice } from '../../features/session/deviceSlice';
import { selectViewer } from '../../features/session/viewerSlice';
import { useServices } from '../../services/ServicesContext';
import { layoutStyles, useIsNarrowScreen, useScreenPadding } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { colors, sizes, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';
import { CONTROL_RAIL_WIDTH, ControlRail } from './ControlRail';
import { DimView } from './DimView';
import { LandscapeOverlay } from './LandscapeOverlay';
import { LiveAlerts, selectLiveAlertCount } from './LiveAlerts';
import { LivePanel } from './LivePanel';
import { LiveVideo } from './LiveVideo';
import { PictureInPictureBadge } from './PictureInPictureBadge';
import { getPortraitLayout } from './portraitLayout';
import { PortraitVideoOverlay } from './PortraitVideoOverlay';
import { StatusPill } from './StatusPill';
import { useAutoHide } from './useAutoHide';
import { useLiveView } from './useLiveView';

const DEFAULT_ASPECT_RATIO = 4 / 3;

type LayoutName = 'pictureInPicture' | 'dim' | 'landscape' | 'fullScreen' | 'portrait';

function useLayoutName({ isDimmed, isFullScreen }: { isDimmed: boolean; isFullScreen: boolean }): LayoutName {
  const { width, height } = useSafeAreaFrame();
  if (useAppSelector((state) => selectDevice(state).pictureInPicture === 'appWindow'))
    return 'pictureInPicture';
  if (isDimmed) return 'dim';
  if (width > height) return 'landscape';
  return isFullScreen ? 'fullScreen' : 'portrait';
}

function useRotation(): void {
  const { display } = useServices();
  useEffect(() => {
    display.setRotationAllowed(true);
    return () => display.setRotationAllowed(false);
  }, [display]);
}

function LiveHeader({ onEnd }: { onEnd(): void }) {
  const paddingTop = useScreenPadding().top;
  const paddingHorizontal = useIsNarrowScreen() ? spacing.xs : sizes.screenMargin;
  return (
    <View style={[styles.header, { paddingTop, paddingHorizontal }]}>
      <StatusPill />
      <Pill label="End" color="text" onPress={onEnd} />
    </View>
  );
}

/** Every layout is the same tree, so `LiveVideo` never remounts: iOS ties picture-in-picture to that view. */
export function ViewerLiveScreen() {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const isLargeText = useIsLargeText();
  const isTalkPressed = useAppSelector((state) => selectViewer(state).isTalkPressed);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const view = useLiveView();
  const { fault, sheet, setSheet, setIsFullScreen } = view;
  const layout = useLayoutName(view);
  const needsPanel = fault !== null || sheet !== null;
  const hasSidePanel = layout === 'landscape' && needsPanel;
  const hasRail = layout === 'landscape' && !needsPanel;
  const alertCount = useAppSelector(selectLiveAlertCount);
  const isUpright = layout === 'portrait' || layout === 'fullScreen';
  const portrait = getPortraitLayout({
    screen,
    padding,
    aspectRatio,
    isPanelExpanded: needsPanel || isLargeText,
    sheetAlertCount: sheet === null ? 0 : alertCount,
  });
  const { areControlsVisible, showControls } = useAutoHide(hasRail && !isTalkPressed && alertCount === 0);
  useRotation();

  return (
    <View style={[styles.screen, fault !== null && styles.faultScreen]}>
      {isUpright && <LiveHeader onEnd={() => setSheet('end')} />}
      <View aria-hidden={layout === 'dim'} style={[layoutStyles.fill, hasSidePanel && styles.sideBySide]}>
        <View
          style={[
            layout === 'portrait' ? { height: portrait.videoHeight } : layoutStyles.fill,
            layout === 'fullScreen' && { marginBottom: insets.bottom },
          ]}
        >
          <LiveVideo
            aspectRatio={aspectRatio}
            isPictureInPicture={layout === 'pictureInPicture'}
            onAspectRatioChange={setAspectRatio}
            onTap={isUpright ? () => setIsFullScreen(layout === 'portrait' && !needsPanel) : showControls}
          />
          {isUpright && fault === null && (
            <PortraitVideoOverlay
              isPillarboxed={layout === 'portrait' && portrait.isPillarboxed}
              onExitFullScreen={layout === 'fullScreen' ? () => setIsFullScreen(false) : undefined}
            />
          )}
          {layout === 'landscape' && (
            <LandscapeOverlay
              areControlsVisible={areControlsVisible}
              hasSidePanel={hasSidePanel}
              onInteraction={showControls}
              onEnd={() => setSheet('end')}
            />
          )}
          {layout === 'pictureInPicture' && <PictureInPictureBadge />}
        </View>
        {(layout === 'portrait' || hasSidePanel) && (
          <LivePanel
            fault={fault}
            sheet={sheet}
            controls={hasSidePanel ? 'none' : portrait.isPanelCompact ? 'compact' : 'regular'}
            style={hasSidePanel && [styles.sidePanel, { paddingTop: insets.top, paddingRight: insets.right }]}
            onSheetChange={setSheet}
          />
        )}
        {layout === 'fullScreen' && (
          <LiveAlerts
            isCompact
            style={[layoutStyles.column, styles.alerts, { paddingBottom: padding.bottom }]}
          />
        )}
        {hasRail && (
          <>
            <LiveAlerts
              isCompact
              style={[
                styles.alerts,
                {
                  paddingBottom: padding.bottom,
                  paddingLeft: Math.max(insets.left, spacing.sm),
                  paddingRight: insets.right + CONTROL_RAIL_WIDTH,
                },
              ]}
            />
            <ControlRail isVisible={areControlsVisible} onInteraction={showControls} onOpenSheet={setSheet} />
          </>
        )}
      </View>
      {layout === 'dim' && <DimView />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  faultScreen: { backgroundColor: colors.faultBackground },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xxs,

    paddingBottom: spacing.sm,
  },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { flex: 1.1, maxWidth: 460 },
  alerts: { paddingTop: spacing.xs },
});
