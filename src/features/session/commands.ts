import type { SootheRequest } from '../../protocol/controlMessage';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../store';
import { createCameraController } from './camera/cameraController';
import type { ViewerController } from './controllers';
import { selectIsEndUnacknowledged, selectTalkStatus } from './selectors';
import {
  selectIsStarted,
  selectSessionState,
  sessionClosed,
  sessionOpened,
  type SessionRole,
} from './sessionSlice';
import { createViewerController } from './viewer/viewerController';
import { talkPressed } from './viewerSlice';

function openSession(role: SessionRole): AppThunk {
  return (dispatch, getState, { services, controllers, subscribe }) => {
    if (selectSessionState(getState()) !== 'idle') return;
    dispatch(sessionOpened({ role, detectsPets: selectSettings(getState()).petsDefault }));
    const context = { store: { dispatch, getState, subscribe }, services, controllers };
    controllers.active =
      role === 'camera' ? createCameraController(context) : createViewerController(context);
  };
}

function callViewerController(callback: (controller: ViewerController) => void): AppThunk {
  return (_dispatch, _getState, { controllers }) => {
    if (controllers.active?.role === 'viewer') callback(controllers.active);
  };
}

export function openCameraSetup(): AppThunk {
  return openSession('camera');
}

export function openViewerScan(): AppThunk {
  return openSession('viewer');
}

/** Releases the active controller without changing the state. For when the app itself is disposed. */
export function disposeSession(): AppThunk {
  return (_dispatch, _getState, { controllers }) => {
    controllers.active?.dispose();
    controllers.active = null;
  };
}

/** Leaves setup or the Summary. Has no effect on a started session or an unacknowledged end. */
export function closeSession(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsStarted(getState()) || selectIsEndUnacknowledged(getState())) return;
    dispatch(disposeSession());
    dispatch(sessionClosed());
  };
}

export function retryCameraSetup(): AppThunk {
  return (dispatch) => {
    dispatch(closeSession());
    dispatch(openCameraSetup());
  };
}

/** A confirmed End on the Viewer, or a long-press Stop on the Camera. Before Start it cancels the pairing. */
export function endSession(): AppThunk {
  return (dispatch, getState, { controllers }) => {
    if (selectIsStarted(getState())) controllers.active?.endSession();
    else if (selectSessionState(getState()) === 'paired') dispatch(closeSession());
  };
}

export function flipCamera(): AppThunk {
  return (_dispatch, _getState, { controllers }) => controllers.active?.flipCamera();
}

export function scanCode(text: string): AppThunk {
  return callViewerController((controller) => controller.scanCode(text));
}

/** Clears the scan problem and accepts the previous code again. */
export function resetScanner(): AppThunk {
  return callViewerController((controller) => controller.resetScanner());
}

export function startMonitoring(): AppThunk {
  return callViewerController((controller) => controller.startMonitoring());
}

export function requestSoothe(request: SootheRequest): AppThunk {
  return callViewerController((controller) => controller.requestSoothe(request));
}

export function pressTalk(): AppThunk {
  return (dispatch, getState) => {
    const status = selectTalkStatus(getState());
    if (status === 'idle' || status === 'failed') dispatch(talkPressed());
  };
}
