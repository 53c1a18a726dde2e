import { execSync } from 'node:child_process';
import { has } from '../support/needs';

export default function buildFirst() {
  // An empty PROXY_URL overrides `.env`, so the app under test calls only the test's own proxy.
  if (has('Chromium')) execSync('npm run -s build:web', { env: { ...process.env, PROXY_URL: '' } });
}
