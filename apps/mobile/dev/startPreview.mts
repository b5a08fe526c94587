import { createServer, mergeConfig } from 'vite';
import { driveReader } from './driveReader.mts';
import config from './vite.config.mts';

interface PreviewOptions {
  host: string;
  port: number;
  apiUrl: string;
  /** Where Vite keeps its bundled libraries. Two previews at once cannot share the usual place. */
  cacheDir?: string;
}

/** Serves the app to a browser, in a phone's frame beside the dev panel. */
export async function startPreview({
  host,
  port,
  apiUrl,
  cacheDir,
}: PreviewOptions): Promise<{ stop(): Promise<void> }> {
  const server = await createServer(
    mergeConfig(config, {
      configFile: false,
      cacheDir,
      define: { 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
      plugins: [driveReader],
      server: { host, port, strictPort: true },
    }),
  );
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw error;
  }
  return { stop: () => server.close() };
}
