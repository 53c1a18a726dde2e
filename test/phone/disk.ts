export const DISK_CHARS = 6 * 2 ** 20;
const READABLE_ROW_CHARS = 2 * 2 ** 20;

/** AsyncStorage, with Android's limits. */
export class Disk {
  readonly rows = new Map<string, string>();
  failsWrites = false;
  failsReads = false;

  readonly library = {
    getAllKeys: async () => [...this.rows.keys()],
    getItem: async (key: string) => this.read(key),
    multiGet: async (keys: string[]) => keys.map((key) => [key, this.read(key)]),
    setItem: async (key: string, value: string) => this.write(key, value),
    removeItem: async (key: string) => void this.rows.delete(key),
    multiRemove: async (keys: string[]) => keys.forEach((key) => this.rows.delete(key)),
  };

  private read(key: string) {
    const value = this.rows.get(key) ?? null;
    if (this.failsReads) throw new Error('database is locked');
    if (value && value.length > READABLE_ROW_CHARS) throw new Error('Row too big to fit');
    return value;
  }

  private write(key: string, value: string) {
    let usedChars = value.length;
    for (const [other, row] of this.rows) if (other !== key) usedChars += row.length;
    if (this.failsWrites || usedChars > DISK_CHARS) throw new Error('database or disk is full');
    this.rows.set(key, value);
  }
}
