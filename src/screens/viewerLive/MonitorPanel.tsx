import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { selectViewer } from '../../features/session/viewerSlice';
import { Gradient } from '../../ui/Gradient';
import { layoutStyles, useContentWidth, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { LEVEL_METER_WIDTH, LevelMeter } from './LevelMeter';
import { LiveAlerts } from './LiveAlerts';
import type { LiveSheetName } from './LiveSheet';
import { RoomDetail, RoomHeadline } from './RoomStatus';
import { MomentsButton, SootheButton } from './SheetButtons';
import { SoundHistory } from './SoundHistory';
import { TalkButton } from './TalkButton';

const REGULAR_SIZES = { history: 76, talk: 104, sheetButton: 68, labelGap: 30, status: 92 };
const COMPACT_SIZES = { history: 40, talk: 76, sheetButton: 56, labelGap: 22, status: 60 };

interface MonitorPanelProps {
  isCompact: boolean;
  /** False while a sheet is open, because the alerts are then drawn above the sheet. */
  hasAlerts: boolean;
  onOpenSheet(name: LiveSheetName): void;
}

/** The portrait panel below the video: status, sound and the three main controls. */
export function MonitorPanel({ isCompact, hasAlerts, onOpenSheet }: MonitorPanelProps) {
  const padding = useScreenPadding();
  const historyWidth = useContentWidth() - LEVEL_METER_WIDTH - spacing.md;
  const isTalkPressed = useAppSelector((state) => selectViewer(state).isTalkPressed);
  const { history, talk, sheetButton, labelGap, status } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const roomStatus = (
    <View style={styles.roomStatus}>
      <RoomHeadline variant={isCompact ? 'heading' : 'title'} />
      <RoomDetail maxScale={1.5} />
    </View>
  );

  return (
    <View style={layoutStyles.fill}>
      <Gradient name="screen" style={styles.gradient} />
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <View style={[styles.status, { minHeight: status }]}>
          {hasAlerts && !isTalkPressed ? <LiveAlerts isCompact={false} fallback={roomStatus} /> : roomStatus}
        </View>
        <View>
          <View style={styles.spread}>
            <SoundHistory width={historyWidth} height={history} />
            <LevelMeter height={history} />
          </View>
          <View aria-hidden style={styles.spread}>
            <Text variant="caption" color="textMuted" maxScale={1.2}>
              60 s ago
            </Text>
            <Text variant="caption" color="textMuted" maxScale={1.2}>
              Now
            </Text>
          </View>
        </View>
      </ScrollView>
      <View style={[layoutStyles.column, styles.controls, { paddingBottom: padding.bottom }]}>
        <SootheButton size={sheetButton} labelGap={labelGap} onPress={() => onOpenSheet('soothe')} />
        <TalkButton size={talk} onExplainPermission={() => onOpenSheet('talkPermission')} />
        <MomentsButton size={sheetButton} labelGap={labelGap} onPress={() => onOpenSheet('moments')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { height: 260 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xs, paddingTop: spacing.xs },
  status: { justifyContent: 'center' },
  roomStatus: { gap: 2 },
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    paddingTop: spacing.xxs,
  },
});
