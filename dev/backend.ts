import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const HOST = '127.0.0.1';
export const PROJECT_DIRECTORY = resolve(__dirname, '..');

const SERVER_DIRECTORY = resolve(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = resolve(SERVER_DIRECTORY, '.venv/bin/python');

export interface BackendPorts {
  api: number;
  live: number;
  simulator: number;
  smtp: number;
}

export function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy());
}

/** The server's development processes, for `npm run dev` and for each end-to-end worker. */
export class Backend {
  private readonly processes: ChildProcess[] = [];
  private readonly environment: NodeJS.ProcessEnv;

  constructor(
    private readonly ports: BackendPorts,
    environment: Record<string, string> = {}
  ) {
    const portVariables = Object.entries(ports).map(([name, port]) => [
      `DEV_${name.toUpperCase()}_PORT`,
      String(port),
    ]);
    this.environment = { ...process.env, ...Object.fromEntries(portVariables), ...environment };
  }

  private spawnPython(moduleArguments: string[]): ChildProcess {
    return spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
  }

  /** Runs `python -m dev <command>` to its end. Resolves to whether it succeeded. */
  async runCommand(command: string): Promise<boolean> {
    if (!existsSync(PYTHON_PATH)) {
      console.error(
        'No server environment. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt'
      );
      return false;
    }
    const [exitCode] = await once(this.spawnPython(['dev', command]), 'exit');
    return exitCode === 0;
  }

  /** Starts live updates and each of `commands`, and waits until every port listens. */
  async start(commands: string[]): Promise<void> {
    this.processes.push(
      this.spawnPython(['dev.live']),
      ...commands.map((command) => this.spawnPython(['dev', command]))
    );
    for (const port of Object.values(this.ports)) {
      while (!(await isPortOpen(port))) {
        if (this.processes.some((child) => child.exitCode !== null)) {
          throw new Error('A server process exited during start-up');
        }
        await sleep(100);
      }
    }
  }

  stop(): void {
    this.processes.forEach((child) => child.kill('SIGKILL'));
  }
}
