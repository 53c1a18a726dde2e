import closeWithGrace from 'close-with-grace';
import { serve } from '@/dev/serve';

const DEFAULT_PORT = 8080;

/** Serves the proxy by the environment's settings until the process is told to stop. */
export async function serveLocally(webRoot?: string) {
  const { env } = process;
  const server = await serve({
    port: Number(env.PORT?.trim() || DEFAULT_PORT),
    host: env.HOST?.trim() || undefined,
    webRoot,
    env,
  });
  closeWithGrace(() => server.close());
  if (!env.RAIL_API_KEY?.trim())
    console.log('RAIL_API_KEY is not set, so the trains are sample data.');
  return server.url;
}
