import * as v from 'valibot';

import { DETECTOR_NAMES, detectorsSchema, momentSchema, SENSITIVITIES, timestampSchema } from './moment';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const identifierSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(128));
const facingModeSchema = v.picklist(['user', 'environment']);
const visualSchema = v.picklist(['stars', 'nightLight', 'off']);

/** `seq` counts one sender's messages of type `t` across all connections of a session, from 1. */
function createMessageSchema<Type extends string, Body extends v.GenericSchema>(type: Type, body: Body) {
  return v.object({ t: v.literal(type), seq: countSchema, body });
}

/** `generation` counts the offers of one peer connection, so a signal for a replaced offer is ignored. */
const signalFields = { connection: v.picklist(['stream', 'talk']), generation: countSchema };

const signalSchema = v.variant('kind', [
  v.object({ ...signalFields, kind: v.picklist(['offer', 'answer']), sdp: v.string() }),
  v.object({
    ...signalFields,
    kind: v.literal('candidate'),
    candidate: v.pipe(v.string(), v.maxLength(512)),
    sdpMid: v.nullable(identifierSchema),
    sdpMLineIndex: v.nullable(countSchema),
  }),
  v.object({ ...signalFields, kind: v.literal('restartRequest') }),
  v.object({ ...signalFields, kind: v.literal('keyFrameRequest') }),
]);

/** `cancelled` ends a pairing that was not started. `alreadyPaired` refuses a second Viewer. */
const endSchema = v.object({
  reason: v.picklist(['user', 'decryptFail', 'lost', 'timeLimit', 'cancelled', 'alreadyPaired']),
});

const viewerHelloSchema = v.object({ resumeToken: identifierSchema, lastMomentSeq: countSchema });

const startSchema = v.object({
  startedAt: timestampSchema,
  /** Time since Start on the Viewer. Above 0 when the message is repeated after a reconnection. */
  elapsedMs: countSchema,
  detectors: detectorsSchema,
  sensitivity: v.picklist(SENSITIVITIES),
  unlocked: v.boolean(),
});

const configureSchema = v.partial(
  v.object({ videoEnabled: v.boolean(), facingMode: facingModeSchema, paused: v.boolean() }),
);

const sootheSchema = v.object({
  trackId: v.nullable(identifierSchema),
  visual: visualSchema,
  play: v.boolean(),
  volume: fractionSchema,
});

const cameraHelloSchema = v.object({
  unlocked: v.boolean(),
  importedTracks: v.array(v.object({ id: identifierSchema, title: v.string() })),
});

const cameraStatusSchema = v.object({
  battery: v.object({ level: v.nullable(fractionSchema), isCharging: v.boolean() }),
  thermal: v.picklist(['nominal', 'high', 'critical']),
  facingMode: facingModeSchema,
  interruption: v.nullable(v.picklist(['call', 'background', 'cameraInUse', 'systemPressure'])),
  isMicrophoneSilent: v.boolean(),
  isDark: v.boolean(),
  unavailableDetectors: v.array(v.picklist(DETECTOR_NAMES)),
  isTalkAudible: v.boolean(),
  playback: v.object({
    trackId: v.nullable(identifierSchema),
    isPlaying: v.boolean(),
    hasFailed: v.boolean(),
    volume: fractionSchema,
    visual: visualSchema,
  }),
});

/** A status message carries only the fields that changed. */
const statusUpdateSchema = v.partial(v.object({ ...cameraStatusSchema.entries, audioLevel: fractionSchema }));

export const viewerMessageSchema = v.variant('t', [
  createMessageSchema('hello', viewerHelloSchema),
  createMessageSchema('start', startSchema),
  createMessageSchema('configure', configureSchema),
  createMessageSchema('ptt', v.object({ active: v.boolean() })),
  createMessageSchema('soothe', sootheSchema),
  createMessageSchema('signal', signalSchema),
  createMessageSchema('ping', v.object({})),
  createMessageSchema('end', endSchema),
]);

export const cameraMessageSchema = v.variant('t', [
  createMessageSchema('hello', cameraHelloSchema),
  createMessageSchema('status', statusUpdateSchema),
  createMessageSchema('moment', momentSchema),
  createMessageSchema('signal', signalSchema),
  createMessageSchema('pong', v.object({})),
  createMessageSchema('end', endSchema),
]);

/** A message that the Viewer sends. */
export type ViewerMessage = v.InferOutput<typeof viewerMessageSchema>;
/** A message that the Camera sends. */
export type CameraMessage = v.InferOutput<typeof cameraMessageSchema>;
export type ControlMessage = ViewerMessage | CameraMessage;

export type Signal = v.InferOutput<typeof signalSchema>;
export type WireEndReason = v.InferOutput<typeof endSchema>['reason'];
export type ViewerHello = v.InferOutput<typeof viewerHelloSchema>;
export type CameraHello = v.InferOutput<typeof cameraHelloSchema>;
export type StartRequest = v.InferOutput<typeof startSchema>;
export type ConfigureRequest = v.InferOutput<typeof configureSchema>;
export type SootheRequest = v.InferOutput<typeof sootheSchema>;
export type CameraStatus = v.InferOutput<typeof cameraStatusSchema>;
export type StatusUpdate = v.InferOutput<typeof statusUpdateSchema>;
