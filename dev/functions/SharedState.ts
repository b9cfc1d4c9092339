import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Email } from '../../functions/src/context';

export interface ReceivedEmail extends Email {
  id: string;
  receivedAt: string;
}

export interface SmtpEndpoint {
  host: string;
  port: number;
  certificateAuthority: string;
}

interface SharedValues {
  clockOffsetMs: number;
  /** Newest first. */
  emails: ReceivedEmail[];
  isSeeded: boolean;
  smtpServer: SmtpEndpoint;
  pushUrl: string;
}

/**
 * Values shared by the launcher and the Functions emulator's worker processes, one file per key.
 * Nothing is cached, so a write is visible to the next read in every process.
 */
export class SharedState {
  constructor(readonly directory: string) {}

  readValue<Key extends keyof SharedValues>(key: Key): SharedValues[Key] {
    return JSON.parse(readFileSync(join(this.directory, `${key}.json`), 'utf8'));
  }

  writeValue<Key extends keyof SharedValues>(key: Key, value: SharedValues[Key]): void {
    // rename is atomic, so a concurrent reader never sees a partial file.
    const temporaryPath = join(this.directory, `${key}.${process.pid}.tmp`);
    writeFileSync(temporaryPath, JSON.stringify(value));
    renameSync(temporaryPath, join(this.directory, `${key}.json`));
  }
}
