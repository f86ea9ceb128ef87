import { DeviceEventEmitter, NativeModules } from 'react-native';

interface Endpoint {
  host: string;
  port: number;
}

interface ConnectOptions {
  connectTimeout?: number;
  interface?: string;
}

const FIRST_EPHEMERAL_PORT = 49_152;

/**
 * Replaces the native module of react-native-tcp-socket with connections inside this process. Call it before
 * requiring the library. It has the stricter behavior of the two platforms: like Android, it throws for an
 * id that it has released, and reports a peer's close as `end` only.
 */
export function installTcpSocketsBridge(clientAddress = '192.168.1.20') {
  const servers = new Map<number, Endpoint>();
  /** The peer of each open socket, or null while it is not connected. */
  const peerIds = new Map<number, number | null>();
  const connectOptions: ConnectOptions[] = [];
  let nextAcceptedId = -1;
  let nextPort = FIRST_EPHEMERAL_PORT;

  function emitEvent(eventName: string, event: object) {
    void Promise.resolve().then(() => DeviceEventEmitter.emit(eventName, event));
  }

  function requireSocket(id: number) {
    if (!peerIds.has(id)) throw new Error(`No socket with id ${id}`);
    return peerIds.get(id);
  }

  function closeSocket(id: number) {
    const peerId = peerIds.get(id);
    if (!peerIds.delete(id)) return;
    emitEvent('close', { id, hadError: false });
    if (peerId !== null) emitEvent('end', { id: peerId });
  }

  NativeModules.TcpSockets = {
    addListener() {},
    removeListeners() {},
    listen(id: number, { host, port: requestedPort }: Endpoint) {
      const port = requestedPort || nextPort++;
      servers.set(id, { host, port });
      emitEvent('listening', {
        id,
        connection: { localAddress: host, localPort: port, localFamily: 'IPv4' },
      });
    },
    close(id: number) {
      if (!servers.delete(id)) throw new Error(`No server socket with id ${id}`);
      emitEvent('close', { id, hadError: false });
    },
    connect(id: number, host: string, port: number, options: ConnectOptions) {
      connectOptions.push(options);
      peerIds.set(id, null);
      const [serverId] =
        [...servers].find(([, server]) => server.host === host && server.port === port) ?? [];
      if (serverId === undefined) return emitEvent('error', { id, error: 'ECONNREFUSED' });

      const acceptedId = nextAcceptedId--;
      peerIds.set(id, acceptedId).set(acceptedId, id);
      const connection = { localAddress: host, remoteAddress: clientAddress };
      emitEvent('connection', { id: serverId, info: { id: acceptedId, connection } });
      emitEvent('connect', { id, connection: { localAddress: clientAddress, remoteAddress: host } });
    },
    write(id: number, data: string, msgId: number) {
      emitEvent('data', { id: requireSocket(id), data });
      emitEvent('written', { id, msgId });
    },
    setNoDelay: (id: number) => void requireSocket(id),
    end: closeSocket,
    destroy: closeSocket,
  };

  return {
    connectOptions,
    getOpenSocketCount: () => peerIds.size,
    /** Reports an accept failure on every listening socket. */
    failServers: () => servers.forEach((_endpoint, id) => emitEvent('error', { id, error: 'EMFILE' })),
  };
}
