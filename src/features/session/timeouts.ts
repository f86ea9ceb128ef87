const MINUTE_MS = 60_000;

export const PING_INTERVAL_MS = 2_000;
/** Time without a pong (Viewer) or a message (Camera) after which the link counts as lost. */
export const LINK_TIMEOUT_MS = 6_000;
/** Time from the last message after which a session without a link ends with `lost`. */
export const OUTAGE_TIMEOUT_MS = MINUTE_MS;
/** Replaces `OUTAGE_TIMEOUT_MS` while a call has paused the Viewer. */
export const PAUSED_OUTAGE_TIMEOUT_MS = 30 * MINUTE_MS;
export const SESSION_TIME_LIMIT_MS = 12 * 60 * MINUTE_MS;
/** How long before `SESSION_TIME_LIMIT_MS` the Viewer announces it. */
export const TIME_LIMIT_NOTICE_MS = 10 * MINUTE_MS;
/** The Viewer repeats `ptt` at this interval during a press. */
export const TALK_REPEAT_INTERVAL_MS = 500;
