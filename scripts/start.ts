import { ensureWebBuild, WEB_BUILD } from './build/ensureWebBuild';
import { runCommand } from './runCommand';
import { serveLocally } from './serveLocally';

runCommand(async () => {
  await ensureWebBuild();
  await serveLocally(WEB_BUILD);
});
