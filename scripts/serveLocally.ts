import closeWithGrace from 'close-with-grace';
import { serve } from '@/dev/serve';
import { readTimetableFile } from '@/proxy/http/service';
import { withDefaultStateDir } from '@/proxy/settings';
import { ensureTimetable } from './timetable/ensureTimetable';

const NOTES = {
  provider: null,
  timetable:
    'RAIL_API_KEY is not set, so trains are shown by timetable. Live reports, PNR and seats need a key.',
  sample: 'The trains are sample data. Real ones need a key or a timetable, and SAMPLE_DATA unset.',
};

function explainBusyPort(error: NodeJS.ErrnoException & { port?: number }): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Error(`Port ${error.port} is in use. Stop what is using it, or set PORT to another.`);
}

/** Serves the proxy by the environment's settings until the process is told to stop. */
export async function serveLocally(webRoot?: string, timetableFolder?: string) {
  const { file, edition } = await ensureTimetable({ folder: timetableFolder });
  const server = await serve({
    webRoot,
    timetable: edition && readTimetableFile(file),
    env: withDefaultStateDir(process.env),
    drains: true,
  }).catch(explainBusyPort);
  closeWithGrace(() => server.close());
  if (NOTES[server.mode]) console.log(NOTES[server.mode]);
  console.log(`${webRoot ? 'Seeti' : 'The proxy'} is running at ${server.url}`);
  return server.url;
}
