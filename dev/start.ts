// `npm run dev`: the server's processes, the partner simulator, Metro and the browser preview.
import { spawn } from 'node:child_process';
import { Backend, HOST, isPortOpen, PROJECT_DIRECTORY } from './backend';
import { createServerOptions, createViteConfig } from './preview/viteConfig';

const BACKEND_PORTS = { api: 8000, live: 8001, simulator: 8002, smtp: 8025 };
const PREVIEW_PORT = 5173;
const METRO_PORT = 8081;

async function exitIfPortIsTaken(): Promise<void> {
  for (const port of [...Object.values(BACKEND_PORTS), PREVIEW_PORT, METRO_PORT]) {
    if (await isPortOpen(port)) {
      console.error(
        `Port ${port} is taken. Stop the program that uses it (see: lsof -i :${port}).`
      );
      process.exit(1);
    }
  }
}

function startMetro(): void {
  const metro = spawn(
    'node_modules/.bin/react-native',
    ['start', '--host', HOST, '--port', String(METRO_PORT), '--no-interactive'],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] }
  );
  process.on('exit', () => metro.kill('SIGKILL'));
}

async function main(): Promise<void> {
  await exitIfPortIsTaken();
  const backend = new Backend(BACKEND_PORTS);
  process.on('exit', () => backend.stop());
  process.on('SIGINT', () => process.exit()).on('SIGTERM', () => process.exit());
  if (!(await backend.runCommand('migrate'))) {
    process.exit(1);
  }
  await backend.start(['api', 'simulator', 'worker', 'beat']);
  if (!(await backend.runCommand('seed'))) {
    process.exit(1);
  }
  startMetro();
  const { createServer } = await import('vite');
  const preview = await createServer({
    ...createViteConfig('development'),
    server: createServerOptions(PREVIEW_PORT, BACKEND_PORTS),
  });
  await preview.listen();
  console.log(`
  Preview  http://${HOST}:${PREVIEW_PORT}
  Console  http://${HOST}:${PREVIEW_PORT}/console
  API      http://${HOST}:${BACKEND_PORTS.api}
  Metro    http://${HOST}:${METRO_PORT}

  Test logins are beside the preview. Ctrl-C stops everything.`);
}

void main();
