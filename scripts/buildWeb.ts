import { ensureWebBuild } from './build/ensureWebBuild';
import { runCommand } from './runCommand';

runCommand(ensureWebBuild);
