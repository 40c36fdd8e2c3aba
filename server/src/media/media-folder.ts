import { randomUUID } from 'node:crypto';
import { createReadStream, type ReadStream } from 'node:fs';
import { mkdir, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../config.ts';

/** The files under `MEDIA_DIR`, by storage key. */
@Injectable()
export class MediaFolder {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Undefined if there is no such file. */
  async sizeOf(key: string): Promise<number | undefined> {
    try {
      return (await stat(this.pathOf(key))).size;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      return undefined;
    }
  }

  read(key: string): ReadStream {
    return createReadStream(this.pathOf(key));
  }

  /** The file appears whole or not at all. */
  async write(key: string, bytes: Buffer): Promise<void> {
    const path = this.pathOf(key);
    const partial = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  }

  private pathOf(key: string): string {
    return join(this.config.MEDIA_DIR, key.slice(0, 2), key);
  }
}
