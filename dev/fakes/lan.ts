import type { Clock } from '../../src/services/clock';
import type { Unsubscribe } from '../../src/services/observable';
import type { TcpServer, TcpService, TcpSocket } from '../../src/services/tcp';
import { createLanSocket, type LanSocket, type Segment } from './lanSocket';

interface LanHost {
  tcp: TcpService;
  /** A down link closes no socket. Data written meanwhile arrives in order when it is up again. */
  setLinkUp(isUp: boolean): void;
  /** Inverts one bit in the last byte of this host's next write. */
  corruptNextWrite(): void;
  /** Counts connecting and connected sockets. Listening ports are not included. */
  getOpenSocketCount(): number;
}

export interface LanWrite {
  from: string;
  to: string;
  bytes: Uint8Array;
}

interface Lan {
  addHost(address: string): LanHost;
  canReach(from: string, to: string): boolean;
  setDirectionBlocked(from: string, to: string, isBlocked: boolean): void;
  /** Calls `listener` for each write, as a packet capture would see it. */
  subscribeToTraffic(listener: (write: LanWrite) => void): Unsubscribe;
}

interface Host {
  address: string;
  isLinkUp: boolean;
  corruptsNextWrite: boolean;
  openSocketCount: number;
  nextPort: number;
  connectionListeners: Map<number, (socket: TcpSocket) => void>;
}

interface Delivery {
  isDeliverable(): boolean;
  deliver(): void;
}

const FIRST_EPHEMERAL_PORT = 49_152;

/** An in-memory IPv4 network. Everything is delivered by a timer of `clock` with a delay of 0 ms. */
export function createLan(clock: Clock): Lan {
  const hosts = new Map<string, Host>();
  const blockedDirections = new Set<string>();
  const trafficListeners = new Set<(write: LanWrite) => void>();
  const deliveries: Delivery[] = [];
  let isFlushScheduled = false;

  function canReach(from: string, to: string): boolean {
    const areLinksUp = hosts.get(from)?.isLinkUp === true && hosts.get(to)?.isLinkUp === true;
    return areLinksUp && !blockedDirections.has(`${from}>${to}`);
  }

  function flushDeliveries() {
    isFlushScheduled = false;
    for (;;) {
      const index = deliveries.findIndex((delivery) => delivery.isDeliverable());
      if (index === -1) return;
      deliveries.splice(index, 1)[0]?.deliver();
    }
  }

  function scheduleFlush() {
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    clock.setTimeout(flushDeliveries, 0);
  }

  function enqueueDelivery(deliver: () => void, isDeliverable = () => true) {
    deliveries.push({ deliver, isDeliverable });
    if (isDeliverable()) scheduleFlush();
  }

  function openSocket(host: Host, remoteAddress: string): LanSocket {
    host.openSocketCount += 1;
    return createLanSocket({
      localAddress: host.address,
      remoteAddress,
      deferTask: enqueueDelivery,
      onClose: () => void (host.openSocketCount -= 1),
    });
  }

  function transmitSegment(sender: Host, to: string, receiver: LanSocket, segment: Segment) {
    if (segment !== null) {
      if (sender.corruptsNextWrite) segment[segment.length - 1]! ^= 1;
      sender.corruptsNextWrite = false;
      for (const listener of trafficListeners) listener({ from: sender.address, to, bytes: segment });
    }
    enqueueDelivery(
      () => receiver.receiveSegment(segment),
      () => canReach(sender.address, to),
    );
  }

  function connectSocket(client: Host, to: string, port: number, onConnect: () => void): TcpSocket {
    const clientSocket = openSocket(client, to);

    function completeConnection() {
      if (clientSocket.isClosed()) return;
      const server = hosts.get(to);
      const onConnection = server?.connectionListeners.get(port);
      if (!server || !onConnection) return clientSocket.failConnection();

      const serverSocket = openSocket(server, client.address);
      clientSocket.attachPeer((segment) => transmitSegment(client, to, serverSocket, segment));
      serverSocket.attachPeer((segment) => transmitSegment(server, client.address, clientSocket, segment));
      onConnection(serverSocket.socket);
      onConnect();
    }

    enqueueDelivery(
      completeConnection,
      () => clientSocket.isClosed() || (canReach(client.address, to) && canReach(to, client.address)),
    );
    return clientSocket.socket;
  }

  function createServer(host: Host, onConnection: (socket: TcpSocket) => void): TcpServer {
    const errorListeners: ((error: Error) => void)[] = [];
    let boundPort: number | null = null;

    return {
      listen({ port }, onListening) {
        if (host.connectionListeners.has(port)) {
          const error = new Error(`port ${port} of ${host.address} is in use`);
          return enqueueDelivery(() => errorListeners.forEach((listener) => listener(error)));
        }
        boundPort = port === 0 ? host.nextPort++ : port;
        host.connectionListeners.set(boundPort, onConnection);
        enqueueDelivery(onListening);
      },
      address: () => (boundPort === null ? null : { port: boundPort }),
      close() {
        if (boundPort !== null) host.connectionListeners.delete(boundPort);
        boundPort = null;
      },
      on: (_event, listener) => void errorListeners.push(listener),
    };
  }

  return {
    addHost(address) {
      const host: Host = {
        address,
        isLinkUp: true,
        corruptsNextWrite: false,
        openSocketCount: 0,
        nextPort: FIRST_EPHEMERAL_PORT,
        connectionListeners: new Map(),
      };
      hosts.set(address, host);
      return {
        tcp: {
          createServer: (onConnection) => createServer(host, onConnection),
          createConnection: (options, onConnect) =>
            connectSocket(host, options.host, options.port, onConnect),
        },
        setLinkUp(isUp) {
          host.isLinkUp = isUp;
          if (deliveries.length > 0) scheduleFlush();
        },
        corruptNextWrite() {
          host.corruptsNextWrite = true;
        },
        getOpenSocketCount: () => host.openSocketCount,
      };
    },
    canReach,
    setDirectionBlocked(from, to, isBlocked) {
      if (isBlocked) blockedDirections.add(`${from}>${to}`);
      else blockedDirections.delete(`${from}>${to}`);
      if (deliveries.length > 0) scheduleFlush();
    },
    subscribeToTraffic(listener) {
      trafficListeners.add(listener);
      return () => void trafficListeners.delete(listener);
    },
  };
}
