import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Moment } from '../../protocol/moment';
import { isSoundMoment, momentReceived } from '../session/momentsSlice';
import { sessionClosed } from '../session/sessionSlice';

interface AlertsState {
  silencedFaultIds: string[];
  dismissedWarningIds: string[];
  /** The Moment that the banner shows. */
  bannerMoment: Moment | null;
  /** The Moment that was created or extended last. */
  updatedMoment: Moment | null;
  isAlarmTestPlaying: boolean;
}

const initialState: AlertsState = {
  silencedFaultIds: [],
  dismissedWarningIds: [],
  bannerMoment: null,
  updatedMoment: null,
  isAlarmTestPlaying: false,
};

function getBannerPriority(moment: Moment | null): number {
  if (moment?.type === 'cry') return 2;
  return moment !== null && isSoundMoment(moment) ? 1 : 0;
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    faultsSilenced(alerts, { payload }: PayloadAction<string[]>) {
      alerts.silencedFaultIds = payload;
    },
    faultSilenceEnded(alerts, { payload }: PayloadAction<string>) {
      alerts.silencedFaultIds = alerts.silencedFaultIds.filter((id) => id !== payload);
    },
    warningDismissed(alerts, { payload }: PayloadAction<string>) {
      alerts.dismissedWarningIds.push(payload);
    },
    warningCleared(alerts, { payload }: PayloadAction<string>) {
      alerts.dismissedWarningIds = alerts.dismissedWarningIds.filter((id) => id !== payload);
    },
    momentAnnounced(alerts, { payload }: PayloadAction<Moment>) {
      if (getBannerPriority(payload) >= getBannerPriority(alerts.bannerMoment)) alerts.bannerMoment = payload;
    },
    bannerDismissed(alerts) {
      alerts.bannerMoment = null;
    },
    alarmTestChanged(alerts, { payload }: PayloadAction<boolean>) {
      alerts.isAlarmTestPlaying = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(momentReceived, (alerts, { payload }) => {
        alerts.updatedMoment = payload;
        if (alerts.bannerMoment?.id === payload.id) alerts.bannerMoment = payload;
      })
      .addCase(sessionClosed, () => initialState),
  selectors: {
    selectBannerMoment: (alerts) => alerts.bannerMoment,
    selectUpdatedMoment: (alerts) => alerts.updatedMoment,
    selectIsAlarmTestPlaying: (alerts) => alerts.isAlarmTestPlaying,
  },
});

export const {
  faultsSilenced,
  faultSilenceEnded,
  warningDismissed,
  warningCleared,
  momentAnnounced,
  bannerDismissed,
  alarmTestChanged,
} = alertsSlice.actions;
export const { selectBannerMoment, selectUpdatedMoment, selectIsAlarmTestPlaying } = alertsSlice.selectors;
