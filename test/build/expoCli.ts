import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export type PlatformName = 'ios' | 'android';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

function runCli(commandName: string, args: string[], workingDirectory: string): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', commandName), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Call it at the top of a test file or `describe` block. The directory is removed after its tests. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-monitor-build-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Prebuild writes into the project, so it runs in a copy at `outputDirectory`. */
export function runPrebuild(platform: PlatformName, outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runCli('expo', ['prebuild', '--platform', platform, '--no-install'], outputDirectory);
}

/** Exports the release bundle as Hermes bytecode, with a source map. */
export function runExport(platform: PlatformName, outputDirectory: string): void {
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  runCli('expo', args, PROJECT_DIRECTORY);
}

function runAutolinking(command: string, platform: PlatformName) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCli('expo-modules-autolinking', args, PROJECT_DIRECTORY));
}

/** The root directory, by name, of each library and local module that the native build links. */
export function findLinkedPackages(platform: PlatformName): Map<string, string> {
  const searchResults: Record<string, { path: string }> = runAutolinking('search', platform);
  const expoModules: { packageName: string }[] = runAutolinking('resolve', platform).modules;
  const libraries: Record<string, { root: string }> = runAutolinking(
    'react-native-config',
    platform,
  ).dependencies;

  return new Map([
    ...expoModules.map(({ packageName }) => [packageName, searchResults[packageName]?.path ?? ''] as const),
    ...Object.entries(libraries).map(([name, { root }]) => [name, root] as const),
  ]);
}

/** The local modules that have native code for `platform`. */
export function listLocalModules(platform: PlatformName): string[] {
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'modules');
  return fs.readdirSync(modulesDirectory).filter((name) => {
    return fs.existsSync(path.join(modulesDirectory, name, platform));
  });
}
