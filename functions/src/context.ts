import type { PushMessage } from '@paraphe/schema';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface Clock {
  getCurrentTime(): Date;
}

export interface Email {
  recipient: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export interface PushSender {
  sendPush(pushToken: string, message: PushMessage): Promise<void>;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerAdapters {
  clock: Clock;
  mailer: Mailer;
  pushSender?: PushSender;
  /** HMAC key for personal codes and one-time codes. */
  codeSecret: string;
}

export interface ServerDependencies extends ServerAdapters {
  auth: Auth;
  firestore: Firestore;
}

/** The first parameter of every use case. */
export interface RequestContext extends ServerDependencies {
  /** The client's address, or null for the hourly job. */
  ip: string | null;
}
