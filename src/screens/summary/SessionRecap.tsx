import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { END_MESSAGES } from '../../features/alerts/messages';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { closeSession } from '../../features/session/commands';
import type { SessionSummary } from '../../features/summary/sessionSummary';
import { selectHasSummarySaveFailed } from '../../features/summary/summarySlice';
import { Button } from '../../ui/Button';
import { formatDate, formatDuration, getDurationParts } from '../../ui/format';
import { layoutStyles, useIsTallScreen } from '../../ui/layout';
import { DividedList } from '../../ui/ListRow';
import { NightSkyHeader } from '../../ui/NightSkyHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MomentRow } from '../shared/MomentRow';
import { MomentsSheet } from '../shared/MomentsSheet';
import { NoMoments } from '../shared/NoMoments';
import { MomentCounts } from './MomentCounts';
import { getSummaryHeadline } from './summaryHeadline';
import { Timeline } from './Timeline';

const RECENT_MOMENT_COUNTS = { regular: 3, tall: 7 };

const END_NOTICES = {
  peerEnded: { tone: 'info', icon: Smartphone, title: 'Session ended' },
  timeLimit: { tone: 'info', icon: Clock, title: 'Time limit reached' },
  lost: { tone: 'fault', icon: WifiOff, title: 'Connection lost' },
  decryptFail: { tone: 'fault', icon: ShieldAlert, title: 'Encryption check failed' },
} as const;

function DurationHeader({ summary: { durationSec, startedAt } }: { summary: SessionSummary }) {
  return (
    <NightSkyHeader>
      <View
        accessible
        role="heading"
        aria-label={`Summary, ${formatDuration(durationSec)}`}
        style={styles.title}
      >
        <Text variant="label" color="textSecondary" maxScale={1.4}>
          Summary
        </Text>
        <View style={styles.duration}>
          {getDurationParts(durationSec).map(({ value, unit }) => (
            <Fragment key={unit}>
              <Text variant="duration">{value}</Text>
              <Text variant="heading" color="textSecondary" maxScale={1.1} style={styles.unit}>
                {unit}
              </Text>
            </Fragment>
          ))}
        </View>
      </View>
      <Text variant="label" maxScale={1.2}>
        {formatDate(startedAt)}
      </Text>
    </NightSkyHeader>
  );
}

function RecentMoments({ moments, onSeeAll }: Pick<SessionSummary, 'moments'> & { onSeeAll(): void }) {
  const rowCount = RECENT_MOMENT_COUNTS[useIsTallScreen() ? 'tall' : 'regular'];
  const seeAllLabel = `See all ${moments.length}`;
  return (
    <View>
      <View style={styles.momentsHeader}>
        <Text role="heading" variant="section" style={layoutStyles.fill}>
          Moments
        </Text>
        {moments.length > rowCount && (
          <Touchable aria-label={seeAllLabel} onPress={() => onSeeAll()} style={styles.momentsHeader}>
            <Text variant="pill" color="accent">
              {seeAllLabel}
            </Text>
          </Touchable>
        )}
      </View>
      <DividedList>
        {moments.slice(0, rowCount).map((moment) => (
          <MomentRow key={moment.id} moment={moment} />
        ))}
      </DividedList>
    </View>
  );
}

export function SessionRecap({ summary }: { summary: SessionSummary }) {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSummarySaveFailed);
  const [isListOpen, setIsListOpen] = useState(false);
  const { endReason, moments } = summary;

  return (
    <Screen
      hero={<DurationHeader summary={summary} />}
      contentStyle={styles.content}
      footer={<Button label="Done" onPress={() => dispatch(closeSession())} />}
      overlay={isListOpen && <MomentsSheet moments={moments} onClose={() => setIsListOpen(false)} />}
    >
      {endReason !== 'user' && <Notice {...END_NOTICES[endReason]} message={END_MESSAGES[endReason]} />}
      {hasSaveFailed && (
        <Notice
          title="This Summary wasn’t saved"
          message="This phone may be full. Read it before you close the app."
        />
      )}
      <Text variant="heading">{getSummaryHeadline(summary)}</Text>
      <Timeline summary={summary} />
      <MomentCounts summary={summary} />
      {moments.length === 0 ? (
        <NoMoments title="No Moments" message="This session had no alerts." />
      ) : (
        <RecentMoments moments={moments} onSeeAll={() => setIsListOpen(true)} />
      )}
      {endReason === 'user' && (
        <Text color="textSecondary" isCentered style={styles.endMessage}>
          {END_MESSAGES.user}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  duration: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  unit: { marginRight: spacing.xs },
  content: { gap: spacing.sm },
  endMessage: { marginTop: 'auto' },
  momentsHeader: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
});
