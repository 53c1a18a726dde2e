import closeWithGrace from 'close-with-grace';
import { serve } from '@/dev/serve';
import { withDefaultStateDir } from '@/proxy/settings';

function explainBusyPort(error: NodeJS.ErrnoException & { port?: number }): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Error(`Port ${error.port} is in use. Stop what is using it, or set PORT to another.`);
}

/** Serves the proxy by the environment's settings until the process is told to stop. */
export async function serveLocally(webRoot?: string) {
  const server = await serve({ webRoot, env: withDefaultStateDir(process.env) }).catch(
    explainBusyPort,
  );
  closeWithGrace(() => server.close());
  if (!process.env.RAIL_API_KEY?.trim())
    console.log('RAIL_API_KEY is not set, so the trains are sample data.');
  console.log(`${webRoot ? 'Seeti' : 'The proxy'} is running at ${server.url}`);
  return server.url;
}
