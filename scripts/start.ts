import { ensureWebBuild, WEB_BUILD } from './build/ensureWebBuild';
import { precompress } from './build/precompress';
import { runCommand } from './runCommand';
import { serveLocally } from './serveLocally';

runCommand(async () => {
  await ensureWebBuild();
  await precompress(WEB_BUILD);
  await serveLocally(WEB_BUILD);
});
