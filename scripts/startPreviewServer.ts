import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const configFile = path.resolve(__dirname, '../dev/vite.config.mts');

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the preview for production and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'thabat-preview-'));
  const config = {configFile, logLevel: 'error', build: {outDir}} as const;
  await build(config);
  const server = await preview({
    ...config,
    preview: {host: '127.0.0.1', port: 0},
  });

  return {
    url: server.resolvedUrls!.local[0],
    close: async () => {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
