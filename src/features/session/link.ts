import type { ChannelHandlers, ControlChannel } from '../../protocol/controlChannel';
import type {
  CameraMessage,
  ControlMessage,
  ViewerMessage,
  WireEndReason,
} from '../../protocol/controlMessage';
import type { CleanupScope } from '../cleanupScope';
import { observeState } from '../store';
import { createWatchdog } from '../watchdog';
import type { SessionContext } from './sessionContext';
import { linkLost, linkRestored, selectIsStarted, type EndReason } from './sessionSlice';
import { LINK_TIMEOUT_MS, OUTAGE_TIMEOUT_MS, PAUSED_OUTAGE_TIMEOUT_MS } from './timeouts';

/** A message without its `seq`, which the link assigns unless the message is a repetition. */
type Unsequenced<Message> = Message extends unknown ? Omit<Message, 'seq'> & { seq?: number } : never;

interface LinkOptions<Incoming> {
  /** Receives every message except `end`. */
  onMessage(message: Incoming): void;
  /** The current channel has closed. The session continues if another one is attached in time. */
  onChannelClosed?(): void;
  /** The link timed out, or the peer cancelled, before Start. */
  onPairingLost(): void;
  /** The peer ended the session, decryption failed, or an outage outlasted its deadline. */
  onEnd(reason: EndReason): void;
}

/**
 * The control connection of one session across all of its TCP connections. Both roles use it. Disposing its
 * scope sends `end` with the session's end reason or, before Start, with `cancelled`.
 */
interface Link<Outgoing, Incoming> {
  /** Replaces the current channel. */
  attachChannel(channel: ControlChannel<Outgoing>): ChannelHandlers<Incoming>;
  /** Records proof that the link works in both directions, and restarts `LINK_TIMEOUT_MS`. */
  confirmLink(): void;
  /** Drops the message while there is no channel. The sender repeats its state after a reconnection. */
  send(message: Unsequenced<Outgoing>): void;
}

export type CameraLink = Link<CameraMessage, ViewerMessage>;
export type ViewerLink = Link<ViewerMessage, CameraMessage>;

/** Only the peer's user causes `peerEnded`. A cancellation that crosses Start is a lost session. */
function convertEndReason(reason: WireEndReason): EndReason {
  if (reason === 'user') return 'peerEnded';
  return reason === 'cancelled' || reason === 'alreadyPaired' ? 'lost' : reason;
}

export function createLink<Outgoing extends ControlMessage, Incoming extends ControlMessage>(
  { store, services }: SessionContext,
  scope: CleanupScope,
  { onMessage, onChannelClosed, onPairingLost, onEnd }: LinkOptions<Incoming>,
): Link<Outgoing, Incoming> {
  const { clock } = services;
  const linkWatchdog = createWatchdog(clock, handleLinkTimeout);
  const outageWatchdog = createWatchdog(clock, () => onEnd('lost'));
  const messageCounts = new Map<string, number>();
  let channel: ControlChannel<Outgoing> | null = null;
  let lastMessageAtMs = clock.getMonotonicMs();

  function createMessage(message: Unsequenced<ControlMessage>): Outgoing {
    const messageCount = (messageCounts.get(message.t) ?? 0) + 1;
    messageCounts.set(message.t, messageCount);
    return { seq: messageCount, ...message } as Outgoing;
  }

  function closeChannel(finalMessage?: Outgoing): void {
    const closingChannel = channel;
    channel = null;
    closingChannel?.close(finalMessage);
  }

  function closeLink(): void {
    const { endReason } = store.getState().session;
    // A session that is still started belongs to an app that is being disposed, which the peer sees as an outage.
    if (endReason === 'peerEnded' || selectIsStarted(store.getState())) closeChannel();
    else closeChannel(createMessage({ t: 'end', body: { reason: endReason ?? 'cancelled' } }));
  }

  function startOutageDeadline(fromMs: number): void {
    const deadlineMs =
      fromMs + (store.getState().session.isPaused ? PAUSED_OUTAGE_TIMEOUT_MS : OUTAGE_TIMEOUT_MS);
    outageWatchdog.restart(Math.max(0, deadlineMs - clock.getMonotonicMs()));
    store.dispatch(linkLost({ lastMessageAtMs, deadlineMs }));
  }

  function handleLinkTimeout(): void {
    if (!selectIsStarted(store.getState())) return onPairingLost();
    // Closing makes every recovery a new connection, which restarts ICE and repeats what was lost.
    closeChannel();
    startOutageDeadline(lastMessageAtMs);
    onChannelClosed?.();
  }

  function handleMessage(message: Incoming): void {
    lastMessageAtMs = clock.getMonotonicMs();
    if (message.t !== 'end') return onMessage(message);
    closeChannel();
    const reason = convertEndReason(message.body.reason);
    if (selectIsStarted(store.getState()) || reason === 'decryptFail') onEnd(reason);
    else onPairingLost();
  }

  scope.add(closeLink);
  scope.add(linkWatchdog.stop);
  scope.add(outageWatchdog.stop);
  scope.add(
    observeState(
      store,
      ({ session }) => session.isPaused,
      () => {
        if (store.getState().session.state === 'reconnecting') startOutageDeadline(clock.getMonotonicMs());
      },
    ),
  );

  return {
    attachChannel(newChannel) {
      closeChannel();
      channel = newChannel;
      lastMessageAtMs = clock.getMonotonicMs();
      return {
        onMessage: handleMessage,
        onClose() {
          channel = null;
          onChannelClosed?.();
        },
        onDecryptFailure: () => onEnd('decryptFail'),
      };
    },
    confirmLink() {
      linkWatchdog.restart(LINK_TIMEOUT_MS);
      outageWatchdog.stop();
      if (store.getState().session.state === 'reconnecting') store.dispatch(linkRestored());
    },
    send: (message) => channel?.send(createMessage(message as Unsequenced<ControlMessage>)),
  };
}
