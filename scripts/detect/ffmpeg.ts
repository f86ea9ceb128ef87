import { spawn } from 'node:child_process';
import { resolve } from 'node:path';

const MAX_ERROR_LENGTH = 2_000;

/** Arguments that open `filePath` as a local file, whatever characters its name contains. */
export function createInputArguments(filePath: string): string[] {
  return ['-protocol_whitelist', 'file', '-i', `file:${resolve(filePath)}`];
}

/**
 * Yields the standard output of `command` in chunks of `chunkByteCount`; the last may be shorter.
 * Throws the command's last error line if it fails, and ends the process if iteration stops early.
 */
export async function* streamOutput(
  command: 'ffmpeg' | 'ffprobe',
  commandArguments: string[],
  chunkByteCount: number,
): AsyncGenerator<Uint8Array<ArrayBuffer>, void> {
  const child = spawn(command, ['-v', 'error', ...commandArguments], { stdio: ['ignore', 'pipe', 'pipe'] });
  let errorText = '';
  child.stderr.on('data', (data) => (errorText = `${errorText}${data}`.slice(-MAX_ERROR_LENGTH)));
  const failure = new Promise<string | null>((resolveFailure) => {
    child.on('error', (error) =>
      resolveFailure(`${command} is not installed or not on PATH (${error.message})`),
    );
    child.on('close', (exitCode) => {
      const lastLine = errorText
        .trim()
        .split('\n')
        .at(-1)!
        .replace(/^file:.*: /, '');
      resolveFailure(exitCode === 0 ? null : `${command} exited with code ${exitCode}: ${lastLine}`);
    });
  });

  try {
    let pending = Buffer.alloc(0);
    for await (const data of child.stdout) {
      pending = Buffer.concat([pending, data]);
      for (; pending.length >= chunkByteCount; pending = pending.subarray(chunkByteCount)) {
        yield new Uint8Array(pending.subarray(0, chunkByteCount));
      }
    }
    const failureMessage = await failure;
    if (failureMessage !== null) {
      throw new Error(failureMessage);
    }
    if (pending.length > 0) {
      yield new Uint8Array(pending);
    }
  } finally {
    child.kill('SIGKILL');
  }
}

export async function readOutput(command: 'ffmpeg' | 'ffprobe', commandArguments: string[]): Promise<Buffer> {
  const chunks = [];
  for await (const chunk of streamOutput(command, commandArguments, 65_536)) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
