import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync, readdirSync, statSync, type Stats } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { S3Error } from './S3Error';

/** Keeps each object in one file, named by its percent-encoded key. */
export class ObjectStore {
  private readonly objectDirectory: string;

  constructor(private readonly directory: string) {
    this.objectDirectory = path.join(directory, 'objects');
    mkdirSync(this.objectDirectory, { recursive: true });
  }

  private getPath(key: string): string {
    return path.join(this.objectDirectory, encodeURIComponent(key));
  }

  listKeys(): string[] {
    return readdirSync(this.objectDirectory).map(decodeURIComponent).sort();
  }

  getStats(key: string): Stats {
    const stats = statSync(this.getPath(key), { throwIfNoEntry: false });
    if (!stats) throw new S3Error(404, 'NoSuchKey', `No object has the key ${key}.`);
    return stats;
  }

  readObject(key: string): { byteSize: number; body: Readable } {
    return { byteSize: this.getStats(key).size, body: createReadStream(this.getPath(key)) };
  }

  /** The object appears only once `body` has ended, so an interrupted upload leaves nothing. */
  async writeObject(key: string, body: Readable): Promise<void> {
    const temporaryPath = path.join(this.directory, randomUUID());
    try {
      await pipeline(body, createWriteStream(temporaryPath));
      await rename(temporaryPath, this.getPath(key));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  deleteObject(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }
}
