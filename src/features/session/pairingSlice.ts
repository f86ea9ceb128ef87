import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InterfaceKind } from '../../services/localNetwork';
import { sessionClosed } from './sessionSlice';

export type ScanProblem =
  | 'invalid'
  | 'unsupportedVersion'
  | 'nonLocalHost'
  | 'expired'
  | 'alreadyPaired'
  | 'noNetwork'
  | 'unsupportedAddress'
  /** No media within 15 s of the scan. */
  | 'blocked'
  /** The pairing was cancelled on the Camera or lost its link before Start. */
  | 'disconnected';

/** What Camera Setup or Viewer Scan shows. */
export type PairingStep =
  | { step: 'requestingPermissions' }
  | { step: 'permissionDenied' }
  // Camera
  | { step: 'preparing' }
  | { step: 'showingCode'; expiresAtMs: number; networkName: string | null }
  | { step: 'noNetwork' }
  | { step: 'unsupportedAddress'; kind: InterfaceKind }
  | { step: 'failed'; cause: 'capture' | 'network' }
  // Viewer
  | { step: 'scanning'; problem: ScanProblem | null }
  | { step: 'connecting' };

const initialState: PairingStep = { step: 'requestingPermissions' };

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: initialState as PairingStep,
  reducers: {
    pairingStepChanged: (_step, { payload }: PayloadAction<PairingStep>) => payload,
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
  selectors: { selectPairingStep: (step) => step },
});

export const { pairingStepChanged } = pairingSlice.actions;
export const { selectPairingStep } = pairingSlice.selectors;
