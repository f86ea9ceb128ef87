/** The subset of Node's `net.Socket` that react-native-tcp-socket mirrors. */
export interface TcpSocket {
  /** Defined once the socket is connected. */
  readonly localAddress?: string;
  /** Defined once the socket is connected. */
  readonly remoteAddress?: string;
  /** Must not be called before the socket connects, or after `end`, `destroy` or a closing event. */
  write(data: Uint8Array): void;
  /** Writes `data`, then closes the socket. */
  end(data: Uint8Array): void;
  /** Closes the socket. Queued writes may be discarded. */
  destroy(): void;
  /** Has the same preconditions as `write`. */
  setNoDelay(noDelay: boolean): void;
  on(event: 'data', listener: (chunk: Uint8Array) => void): void;
  on(event: 'end' | 'error' | 'close', listener: () => void): void;
}

/** The subset of Node's `net.Server` that react-native-tcp-socket mirrors. */
export interface TcpServer {
  /** `port` 0 selects an ephemeral port. A failure is reported as an `error` event. */
  listen(options: { host: string; port: number }, onListening: () => void): void;
  address(): { port: number } | string | null;
  /** Stops accepting connections. Accepted sockets stay open. */
  close(): void;
  on(event: 'error', listener: (error: Error) => void): void;
}

interface TcpConnectOptions {
  host: string;
  port: number;
  /** Milliseconds after which a native connect call releases its thread. Node ignores it. */
  connectTimeout: number;
}

/** Node's `net` module implements this interface. */
export interface TcpService {
  createServer(onConnection: (socket: TcpSocket) => void): TcpServer;
  createConnection(options: TcpConnectOptions, onConnect: () => void): TcpSocket;
}
