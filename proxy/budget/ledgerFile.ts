import { access, constants, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface LedgerFile {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

/** Rejects, naming the setting, if the folder cannot be made or written to. */
export async function openLedgerFile(folder: string, name: string): Promise<LedgerFile> {
  const file = path.resolve(folder, name);
  const draft = `${file}.${process.pid}.tmp`;
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.R_OK | constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `STATE_DIR: The count of calls cannot be kept in ${folder} (${code}). Name a folder that the proxy can write to.`,
    );
  }

  return {
    read: () =>
      readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    /** A kill at any point leaves the old text or the new, never half of one. */
    async write(text) {
      await writeFile(draft, text, { flush: true });
      await rename(draft, file);
    },
  };
}
