import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { Backend, HOST } from '../../dev/backend';
import { createServerOptions, createViteConfig } from '../../dev/preview/viteConfig';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/wafira_e2e_${randomUUID().slice(0, 8)}`;
  return url.toString();
}

/** Runs a new database, the server's processes and the built preview while `use` runs. */
export async function runStack(use: (url: string) => Promise<void>): Promise<void> {
  const ports = {
    api: await findFreePort(),
    live: await findFreePort(),
    simulator: await findFreePort(),
    smtp: await findFreePort(),
  };
  const backend = new Backend(ports, {
    DATABASE_URL: createDatabaseUrl(),
    DEV_MINIMAL_HASH_COST: '1',
    DEV_PARTNER_HOLD_SECONDS: '0',
  });
  try {
    if (!(await backend.runCommand('migrate'))) {
      throw new Error('Could not create the test database');
    }
    // There is no beat: jobs run only when a journey advances the clock.
    await backend.start(['api', 'simulator', 'worker']);
    const { preview } = await import('vite');
    const port = await findFreePort();
    const previewServer = await preview({
      ...createViteConfig('production'),
      logLevel: 'silent',
      preview: createServerOptions(port, ports),
    });
    await use(`http://${HOST}:${port}`);
    await previewServer.close();
  } finally {
    backend.stop();
    await backend.runCommand('drop');
  }
}
