import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleProxy } from '@/scripts/bundleProxy';

/** Starts a server and waits until it prints `readyText`. Rejects with its output if it exits. */
export async function startProcess(
  command: string,
  args: string[],
  readyText: RegExp,
  options: SpawnOptionsWithoutStdio = {},
) {
  const child = spawn(command, args, options);
  const exited = once(child, 'close');
  let output = '';
  const ready = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = readyText.exec(output);
        if (match) resolve(match[0]);
      });
    }
    exited.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)), reject);
  });
  return {
    child,
    ready,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+/;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startRedis(samePort?: number) {
  const port = samePort ?? (await freePort());
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const redis = await startProcess('redis-server', args, /Ready to accept/);
  return { ...redis, port, url: `redis://127.0.0.1:${port}` };
}

/** The production build, run outside the checkout with no environment but `env` and its own home. */
export async function startBuiltProxy(env: { RAIL_API_URL: string } & Record<string, string>) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'seeti-proxy-'));
  const cleanUp = () => rmSync(cwd, { recursive: true });
  try {
    const sources = await bundleProxy(path.join(cwd, 'proxy.cjs'));
    const proxy = await startProcess(path.join(cwd, 'proxy.cjs'), [], LOOPBACK_URL, {
      cwd,
      env: {
        PATH: path.dirname(process.execPath),
        HOME: cwd,
        NODE_ENV: 'production',
        HOST: '127.0.0.1',
        PORT: '0',
        ...env,
      },
    });
    proxy.child.on('exit', cleanUp);
    return { ...proxy, url: proxy.ready, sources };
  } catch (error) {
    cleanUp();
    throw error;
  }
}
