import { createViteConfig } from '../../dev/preview/viteConfig';

export default async function buildPreview(): Promise<void> {
  if (!process.env.E2E_SKIP_BUILD) {
    const { build } = await import('vite');
    await build(createViteConfig('production'));
  }
}
