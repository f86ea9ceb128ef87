import type { Unsubscribe } from '../services/observable';
import type { TcpServer, TcpSocket } from '../services/tcp';
import type { LinkServices } from './controlChannel';

const REBIND_INTERVAL_MS = 250;

export interface ListeningPort {
  port: number;
  /**
   * Replaces the listening socket, which iOS invalidates while the app is suspended. Retries until `port` is
   * bound again or `close` is called, and resolves in either case.
   */
  reopen(): Promise<void>;
  close(): void;
}

/** Listens on an ephemeral port of `host`. Rejects when the first bind fails. */
export async function openListeningPort(
  { tcp, clock }: Pick<LinkServices, 'tcp' | 'clock'>,
  host: string,
  onConnection: (socket: TcpSocket) => void,
): Promise<ListeningPort> {
  let server: TcpServer | null = null;
  let isClosed = false;
  let rebinding: Promise<void> | null = null;
  let skipRebindDelay: Unsubscribe | undefined;

  /** Resolves with the bound port. */
  function bindServer(requestedPort: number): Promise<number> {
    return new Promise((resolve, reject) => {
      const newServer = tcp.createServer(onConnection);
      newServer.on('error', (error) => {
        if (server === newServer) void reopenPort();
        else reject(error);
      });
      newServer.listen({ host, port: requestedPort }, () => {
        server = newServer;
        resolve((newServer.address() as { port: number }).port);
      });
    });
  }

  function closeServer() {
    server?.close();
    server = null;
  }

  function waitForRebind(): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.setTimeout(resolve, REBIND_INTERVAL_MS);
      skipRebindDelay = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  async function rebindServer() {
    closeServer();
    while (!isClosed && server === null) {
      // Binding fails while the old socket is still closing, and while the interface has no address.
      await bindServer(port).catch(() => (isClosed ? undefined : waitForRebind()));
    }
    if (isClosed) closeServer();
  }

  function reopenPort(): Promise<void> {
    rebinding ??= rebindServer().finally(() => (rebinding = null));
    return rebinding;
  }

  const port = await bindServer(0);
  return {
    port,
    reopen: reopenPort,
    close() {
      isClosed = true;
      skipRebindDelay?.();
      closeServer();
    },
  };
}
