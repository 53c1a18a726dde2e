import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import type * as entry from './entry';
import type { Platform } from './options';

export type App = typeof entry;

interface AppGlobals {
  require(name: string): unknown;
  Date: DateConstructor;
  setTimeout(run: () => void, delayMs: number): unknown;
  clearTimeout(timer: never): void;
  console: Pick<Console, 'warn'>;
}

const compiled = new Map<Platform, ReturnType<typeof compileFunction>>();

function compile(platform: Platform, external: string[], parameters: string[]) {
  const { outputFiles } = buildSync({
    entryPoints: ['test/phone/entry.ts'],
    bundle: true,
    write: false,
    format: 'cjs',
    define: { __DEV__: 'false' },
    // Metro's order.
    resolveExtensions: [`.${platform}.ts`, '.native.ts', '.ts', '.js', '.json'],
    external,
  });
  return compileFunction(outputFiles[0]?.text ?? '', parameters, { filename: `${platform}.js` });
}

/** Runs the shipped code from the top, with none of the memory of any earlier run. */
export function startApp(platform: Platform, external: string[], globals: AppGlobals): App {
  const main =
    compiled.get(platform) ?? compile(platform, external, ['module', ...Object.keys(globals)]);
  compiled.set(platform, main);
  const module = { exports: {} as App };
  main(module, ...Object.values(globals));
  return module.exports;
}
