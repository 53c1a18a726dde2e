import closeWithGrace from 'close-with-grace';
import { config } from 'dotenv';
import { asProxyError } from './errors';
import { addServiceRoutes, readTimetableFile } from './http/service';
import { explain } from './monitoring/log';
import { createServer } from './server';
import { readSettings, withDefaultStateDir } from './settings';

async function main() {
  config({ quiet: true });
  const settings = readSettings(withDefaultStateDir(process.env));
  const timetable = settings.TIMETABLE_FILE ? readTimetableFile(settings.TIMETABLE_FILE) : null;
  const app = await createServer({ settings });
  addServiceRoutes(app, 'provider', timetable);
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });

  closeWithGrace(async ({ err }) => {
    if (err) console.error(explain(asProxyError(err, 'INTERNAL')));
    await app.close();
  });
  console.log(`Seeti's proxy is listening at ${address}`);
}

main().catch((error: Error) => {
  console.error(`The proxy cannot start.\n${error.message}`);
  process.exit(1);
});
