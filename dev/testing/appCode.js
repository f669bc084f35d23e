import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';

const ENTRY = `
  export * from './runtime/createRuntime';
  export * from './features/interventions/myJobs';
  export * from './features/reports/steps';
  export * from './features/uploads/queue/picks';`;

/** The app's own runtime and queue, bundled so that plain Node can run them. */
export async function loadAppCode() {
  const folder = await mkdtemp(join(tmpdir(), 'zonebook-app-'));
  const outfile = join(folder, 'app.cjs');

  await build({
    stdin: {
      contents: ENTRY,
      resolveDir: join(import.meta.dirname, '../../app/src'),
    },
    bundle: true,
    platform: 'node',
    define: { 'process.env.NODE_ENV': '"production"' },
    outfile,
  });
  const app = createRequire(import.meta.url)(outfile);

  await rm(folder, { recursive: true });
  return app;
}
