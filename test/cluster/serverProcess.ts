import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Environment } from '@keelson/server/config/environment';

import packageManifest from '../../package.json' with { type: 'json' };
import type { ChildStatus } from './childServer';
import type { ServerBundle } from './serverBundle';

const PRODUCTION_NODE_FLAGS = packageManifest.scripts.start
  .split(' ')
  .filter((argument) => argument.startsWith('--'));
const MAX_OUTPUT_LENGTH = 20_000;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `bundle` as `npm start` would. It sees neither `.env` nor this process's settings. */
export function spawnBundle(bundle: ServerBundle, environment: Environment) {
  const child = fork(bundle.filePath, {
    cwd: path.dirname(bundle.filePath),
    env: environment,
    execArgv: PRODUCTION_NODE_FLAGS,
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk: string) => {
      output = (output + chunk).slice(-MAX_OUTPUT_LENGTH);
      if (process.env.TEST_LOG) process.stderr.write(chunk);
    });
  }
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  return {
    child,
    exitCode,
    getOutput: () => output,
    /** Resolves to the exit code, which is null if the signal itself ended the process. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Resolves once the server listens. The entry of `bundle` must call `startChildServer`. */
export async function startServerProcess(bundle: ServerBundle, environment: Environment) {
  const { child, exitCode, getOutput, sendSignal } = spawnBundle(bundle, environment);

  async function receiveStatus(): Promise<ChildStatus> {
    const [status] = await Promise.race([once(child, 'message'), exitCode.then(() => [])]);
    if (!status) throw new Error(`the server exited with code ${await exitCode}:\n${getOutput()}`);
    return status;
  }

  function sendMessage(message: object): Promise<ChildStatus> {
    child.send(message);
    return receiveStatus();
  }

  const { url } = await receiveStatus();
  return {
    url,
    getOutput,
    sendSignal,
    isRunning: () => child.connected,
    setClockOffset: (clockOffsetMs: number) => sendMessage({ clockOffsetMs }),
    getPeakRssMib: async () => (await sendMessage({})).peakRssKib / 1024,
  };
}
