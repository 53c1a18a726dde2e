import closeWithGrace from 'close-with-grace';
import { config } from 'dotenv';
import { createServer } from './server';
import { readSettings } from './settings';

async function main() {
  config({ quiet: true });
  const settings = readSettings(process.env);
  const app = await createServer({ settings });
  closeWithGrace(() => app.close());
  await app.listen({ port: settings.PORT, host: '0.0.0.0' });
}

main().catch((error: Error) => {
  console.error(`The proxy cannot start.\n${error.message}`);
  process.exit(1);
});
