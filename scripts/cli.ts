import path from 'node:path';
import { runCommand } from './runCommand';
import { serveLocally } from './serveLocally';

// `npx seeti`. It is bundled into build/package, beside the web build.
runCommand(() => serveLocally(path.join(__dirname, '../web')));
