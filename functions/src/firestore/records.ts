import type { Account, AccountTransaction, Device, User } from '@paraphe/schema';

/** The count of wrong personal codes, kept for each user and each unknown identifier. */
export interface AttemptCounter {
  failedAttempts: number;
  lockedUntil: string | null;
  /** Attempts included in failedAttempts whose comparison has not finished. */
  pendingAttemptIds: string[];
}

export interface UserRecord extends User, AttemptCounter {
  codeHash: string | null;
  /** Incremented to end every session of the user. */
  credentialVersion: number;
}

/** Keyed by identifier, which makes it unique. Its counter is used while it has no owner. */
export interface IdentifierRecord extends AttemptCounter {
  owner: { userId: string; orgId: string } | null;
}

export interface DeviceRecord extends Device {
  tokenHash: string;
  biometricPublicKey: string | null;
  challenge: { hash: string; expiresAt: string } | null;
}

export interface SessionRecord {
  id: string;
  /** Null for a session that can only enrol a device. */
  deviceId: string | null;
  credentialVersion: number;
  createdAt: string;
  lastActivityAt: string;
  endedAt: string | null;
}

/** A user's latest one-time code. */
export interface OneTimeCodeRecord {
  sessionId: string;
  /** Null once the code is used or cancelled. */
  codeHash: string | null;
  expiresAt: string;
  remainingAttempts: number;
  /** When the user's recent codes were sent, oldest first. */
  sendTimes: string[];
}

export interface AccountRecord extends Account {
  /** A copy of the bank's name, so that the overview is one query. */
  bankName: string;
}

export interface TransactionRecord extends AccountTransaction {
  direction: 'credit' | 'debit';
  /** Sorts the transactions of one bookingDate in the order in which they were received. */
  sequence: string;
}
