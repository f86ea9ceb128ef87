import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Moment } from '../../protocol/moment';
import { sessionClosed } from './sessionSlice';

export function isSoundMoment(moment: Moment): boolean {
  return moment.type === 'cry' || moment.type === 'loudSound';
}

/** The Moments of the current session, newest first. */
export const momentsSlice = createSlice({
  name: 'moments',
  initialState: [] as Moment[],
  reducers: {
    momentReceived(draft, { payload: moment }: PayloadAction<Moment>) {
      // Reading through the draft would create a proxy for each of up to 1,400 Moments.
      const moments = original(draft) ?? [];
      const otherMoments = moments.filter(({ id }) => id !== moment.id);
      const laterMoments = otherMoments.filter(({ at }) => at > moment.at);
      return [...laterMoments, moment, ...otherMoments.slice(laterMoments.length)];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => []),
  selectors: {
    selectMoments: (moments) => moments,
    selectMomentCount: (moments) => moments.length,
    selectLatestMoment: (moments) => moments[0] ?? null,
  },
});

export const { momentReceived } = momentsSlice.actions;
export const { selectMoments, selectMomentCount, selectLatestMoment } = momentsSlice.selectors;
