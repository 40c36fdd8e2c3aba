import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The `files` capability on a real folder. */
export function filesIn(folder) {
  return {
    async write(name, bytes) {
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, name), bytes);
    },
    async open(name) {
      const uri = join(folder, name);
      return existsSync(uri) ? { uri, content: await openAsBlob(uri) } : null;
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    readUri: (uri) => readFile(uri),

    /** What an iOS update does to an app's documents. */
    async moveFolder() {
      await rename(folder, `${folder}-moved`);
      folder = `${folder}-moved`;
    },
  };
}
