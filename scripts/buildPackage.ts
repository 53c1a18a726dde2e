import { ensureWebBuild, WEB_BUILD } from './build/ensureWebBuild';
import { dropDependencies } from './build/packedManifest';
import { precompress } from './build/precompress';
import { bundleProxy } from './bundleProxy';
import { runCommand } from './runCommand';

// npm runs `prepare` to pack Seeti and to install it from git, but also in a developer's checkout.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const startedIn = process.env.INIT_CWD ?? '';
const isCheckoutInstall = !isPacking && startedIn.startsWith(process.cwd());

runCommand(async () => {
  if (isCheckoutInstall) return;
  await ensureWebBuild();
  await precompress(WEB_BUILD);
  await bundleProxy('build/package/seeti.cjs', 'scripts/cli.ts');
  if (isPacking) dropDependencies();
});
