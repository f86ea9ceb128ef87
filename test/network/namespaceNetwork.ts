import { type ChildProcess, execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const HOST_ADDRESSES = { camera: '192.168.77.10', viewer: '192.168.77.20', third: '192.168.77.30' };
type HostName = keyof typeof HOST_ADDRESSES;

const HOST_NAMES = Object.keys(HOST_ADDRESSES) as HostName[];
const FAULT_CHAIN = 'inet faults input';

/** Three hosts on one bridge, each in its own network namespace. Nothing connects them to this machine. */
export interface NamespaceNetwork {
  /** Runs a TypeScript file of this directory on `host`, with an IPC channel. */
  spawnScript(host: HostName, fileName: string, args: string[]): ChildProcess;
  /** Applies an nftables `statement` to the packets from `from` as they arrive at `to`. */
  addFault(from: HostName, to: HostName, statement: string): Promise<void>;
  /** Counts the packets that the `counter` statements of the faults at `host` have matched. */
  readFaultPacketCount(host: HostName): Promise<number>;
  clearFaults(): Promise<void>;
  dispose(): void;
}

/**
 * The namespace exists only as long as the returned process, which exits when its standard input closes.
 * It therefore disappears with the test run, even one that is killed.
 */
async function createNamespace(): Promise<ChildProcess> {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo ready && exec cat'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  // Until `ready`, the process is still in this machine's namespace.
  await new Promise((resolve, reject) => {
    holder.stdout.once('data', resolve);
    holder.once('error', reject);
    holder.once('exit', (code) => reject(new Error(`unshare --net exited with ${code}; it requires root`)));
  });
  return holder;
}

function getEnterArguments(namespace: ChildProcess): string[] {
  if (namespace.exitCode !== null || namespace.signalCode !== null) {
    throw new Error(`the namespace of process ${namespace.pid} no longer exists`);
  }
  return ['--target', String(namespace.pid), '--net'];
}

async function runCommands(namespace: ChildProcess, ...commands: string[]): Promise<string> {
  const args = [...getEnterArguments(namespace), 'sh', '-ec', commands.join('\n')];
  return (await promisify(execFile)('nsenter', args)).stdout;
}

async function attachHost(bridge: ChildProcess, name: HostName): Promise<ChildProcess> {
  const namespace = await createNamespace();
  await runCommands(
    bridge,
    `ip link add ${name} type veth peer name wlan0 netns ${namespace.pid}`,
    `ip link set ${name} master bridge0 up`,
  );
  await runCommands(
    namespace,
    `ip address add ${HOST_ADDRESSES[name]}/24 dev wlan0`,
    'ip link set wlan0 up',
    'ip link set lo up',
    'nft add table inet faults',
    `nft 'add chain ${FAULT_CHAIN} { type filter hook input priority 0; }'`,
  );
  return namespace;
}

export async function createNamespaceNetwork(): Promise<NamespaceNetwork> {
  const bridge = await createNamespace();
  await runCommands(bridge, 'ip link add bridge0 type bridge', 'ip link set bridge0 up');
  const namespaces = {
    camera: await attachHost(bridge, 'camera'),
    viewer: await attachHost(bridge, 'viewer'),
    third: await attachHost(bridge, 'third'),
  };
  const processes = [bridge, ...Object.values(namespaces)];

  return {
    spawnScript(host, fileName, args) {
      const command = [process.execPath, '--import', 'tsx', path.join(__dirname, fileName), ...args];
      const child = spawn('nsenter', [...getEnterArguments(namespaces[host]), ...command], {
        stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      });
      processes.push(child);
      return child;
    },
    async addFault(from, to, statement) {
      await runCommands(
        namespaces[to],
        `nft 'add rule ${FAULT_CHAIN} ip saddr ${HOST_ADDRESSES[from]} ${statement}'`,
      );
    },
    async readFaultPacketCount(host) {
      const listing = await runCommands(namespaces[host], `nft list chain ${FAULT_CHAIN}`);
      return [...listing.matchAll(/counter packets (\d+)/g)].reduce(
        (sum, match) => sum + Number(match[1]),
        0,
      );
    },
    async clearFaults() {
      await Promise.all(
        HOST_NAMES.map((name) => runCommands(namespaces[name], `nft flush chain ${FAULT_CHAIN}`)),
      );
    },
    dispose() {
      for (const child of processes) child.kill('SIGKILL');
    },
  };
}
