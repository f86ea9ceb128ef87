import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';

export const MAX_PENDING_CONNECTION_COUNT = 16;
/** Time from accepting a socket to its `hello`. Received data does not extend it. */
export const PENDING_TIMEOUT_MS = 5_000;

interface PendingConnection {
  remoteAddress: string;
  /** Closes the connection and removes it from the pool. */
  abort(): void;
}

/** The connections that have not authenticated yet, bounded in count and time. */
export interface PendingConnectionPool {
  /** Returns a function that removes `connection` without aborting it. */
  addConnection(connection: PendingConnection): Unsubscribe;
  abortAll(): void;
}

export function createPendingConnectionPool(clock: Clock): PendingConnectionPool {
  /** Ordered from oldest to newest. */
  let connections: PendingConnection[] = [];

  function countConnectionsFrom({ remoteAddress }: PendingConnection): number {
    return connections.filter((connection) => connection.remoteAddress === remoteAddress).length;
  }

  /**
   * Evicts the oldest connection of the address that has the most. Refusing new connections instead would
   * let idle sockets lock the Viewer out, and evicting by age alone would let one fast host displace it.
   */
  function evictConnection() {
    const highestCount = Math.max(...connections.map(countConnectionsFrom));
    connections.find((connection) => countConnectionsFrom(connection) === highestCount)?.abort();
  }

  return {
    addConnection(connection) {
      const cancelTimer = clock.setTimeout(connection.abort, PENDING_TIMEOUT_MS);
      if (connections.length >= MAX_PENDING_CONNECTION_COUNT) evictConnection();
      connections = [...connections, connection];
      return () => {
        cancelTimer();
        connections = connections.filter((other) => other !== connection);
      };
    },
    abortAll() {
      for (const connection of connections) connection.abort();
    },
  };
}
