import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Fault } from '../../features/alerts/faults';
import { layoutStyles } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { FaultPanel } from './FaultPanel';
import { LiveAlerts } from './LiveAlerts';
import { LiveSheet, type LiveSheetName } from './LiveSheet';
import { MonitorPanel } from './MonitorPanel';

interface LivePanelProps {
  fault: Fault | null;
  sheet: LiveSheetName | null;
  /** `none` in landscape, where the controls are over the video. */
  controls: 'regular' | 'compact' | 'none';
  style: StyleProp<ViewStyle>;
  onSheetChange(name: LiveSheetName | null): void;
}

/** The region below or beside the video. Sheets open inside it, so they cover neither video nor alerts. */
export function LivePanel({ fault, sheet, controls, style, onSheetChange }: LivePanelProps) {
  return (
    <View style={[layoutStyles.fill, style]}>
      {sheet !== null && <LiveAlerts isCompact style={[layoutStyles.column, styles.alerts]} />}
      <View style={layoutStyles.fill}>
        <View aria-hidden={sheet !== null} style={layoutStyles.fill}>
          {fault !== null && <FaultPanel fault={fault} />}
          {fault === null && controls !== 'none' && (
            <MonitorPanel
              isCompact={controls === 'compact'}
              hasAlerts={sheet === null}
              onOpenSheet={onSheetChange}
            />
          )}
        </View>
        {sheet !== null && <LiveSheet name={sheet} onClose={() => onSheetChange(null)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { paddingVertical: spacing.xs },
});
