import closeWithGrace from 'close-with-grace';
import { serve } from '@/dev/serve';

/** Serves the proxy by the environment's settings until the process is told to stop. */
export async function serveLocally(webRoot?: string) {
  const server = await serve({ webRoot, env: process.env });
  closeWithGrace(() => server.close());
  if (!process.env.RAIL_API_KEY?.trim())
    console.log('RAIL_API_KEY is not set, so the trains are sample data.');
  console.log(`${webRoot ? 'Seeti' : 'The proxy'} is running at ${server.url}`);
  return server.url;
}
