import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { DEV_HOST } from '../environment';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

type StopFunction = () => Promise<void>;

const stopFunctions: StopFunction[] = [];

/** Has `stop` run when the command ends. Later registrations run first. */
export function registerStopFunction(stop: StopFunction): void {
  stopFunctions.unshift(stop);
}

/** Runs `main`, then stops everything that it started, also after an error or Ctrl-C. */
export function runWithShutdown(main: () => Promise<number>): void {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  void Promise.race([main(), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      for (const stop of stopFunctions) await stop().catch(console.error);
      process.exit(exitCode);
    });
}

/** Runs a command on this terminal and resolves to its exit code. */
export async function runCommand([command = '', ...args]: string[], cwd?: string): Promise<number> {
  const child = spawn(command, args, { cwd, stdio: 'inherit' });
  registerStopFunction(async () => void child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, DEV_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use. Stop the other "npm run dev" or test run first.`);
    });
    await once(server.close(), 'close');
  }
}

interface ServiceOptions {
  command: string;
  args: string[];
  cwd?: string;
  env: Record<string, string>;
  /** Receives the output of the process. */
  logPath: string;
  /** Rejects while the service is not ready. */
  checkReady: () => Promise<unknown>;
}

/** Starts a background process and resolves when it is ready. */
export async function startService(options: ServiceOptions): Promise<void> {
  const { command, args, cwd, env, logPath, checkReady } = options;
  const log = openSync(logPath, 'w');
  // In its own process group it gets one SIGINT, ours. A second one aborts Firebase's cleanup.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', log, log],
    detached: true,
  });
  await once(child, 'spawn').catch(() => {
    throw new Error(`The command "${command}" is not on the PATH. See README.md.`);
  });
  const exit = once(child, 'exit');
  registerStopFunction(async () => {
    child.kill('SIGINT');
    await exit;
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && child.signalCode === null && Date.now() < deadline) {
    try {
      await checkReady();
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`"${command} ${args.join(' ')}" did not become ready. See ${logPath}.`);
}
