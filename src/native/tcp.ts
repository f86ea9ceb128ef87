import TcpSockets from 'react-native-tcp-socket';

import type { TcpServer, TcpService, TcpSocket } from '../services/tcp';

function createServer(onConnection: (socket: TcpSocket) => void): TcpServer {
  const server = TcpSockets.createServer(onConnection);
  return {
    listen: (options, onListening) => server.listen(options, onListening),
    address: () => server.address(),
    close() {
      // The library closes a server by itself after an error, and a second native close crashes Android.
      if (server.listening) server.close();
    },
    on: (event, listener) => server.on(event, listener),
  };
}

/**
 * Passes no `interface` option: on Android it binds the whole process permanently and fails on a hotspot
 * host. `LocalNetworkService.setWifiBinding` selects the network instead.
 */
export function createTcpService(): TcpService {
  return {
    createServer,
    createConnection({ host, port, connectTimeout }, onConnect) {
      // iOS truncates the timeout to whole seconds, so a value below 1,000 ms would expire at once.
      const roundedTimeoutMs = Math.ceil(connectTimeout / 1_000) * 1_000;
      return TcpSockets.createConnection({ host, port, connectTimeout: roundedTimeoutMs }, onConnect);
    },
  };
}
