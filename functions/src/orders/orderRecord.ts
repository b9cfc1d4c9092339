import type { AdminOrder, AlertKind, CircuitStep, Signature } from '@paraphe/schema';

export interface OrderKey {
  orgId: string;
  orderId: string;
}

export interface OrderAccess extends OrderKey {
  /** The approver who asks for the order, or null for the back office, which sees every order. */
  readerId: string | null;
}

export interface StepRecord extends CircuitStep {
  /** Who approved this step on the current revision. */
  signerIds: string[];
}

/** What submission decides. Every edit replaces it. */
export interface OrderRouting extends Pick<AdminOrder, 'circuitId' | 'currentStep' | 'expiresAt'> {
  steps: StepRecord[];
  approverNames: Record<string, string>;
  /** Listed users who are inactive or do not have the approver role. */
  unavailableApproverIds: string[];
}

export interface OrderRecord extends Omit<AdminOrder, 'signatureProgress'>, OrderRouting {
  /** Who approved any revision. */
  signerIds: string[];
  lastDecisionAt: string | null;
  /** Who has had the `expiring` alert of the current revision. */
  expiringAlertRecipientIds: string[];
  /** The subcollections' document ids, oldest first, so that the detail is one batched read. */
  signatureIds: string[];
  commentIds: string[];
  attachmentIds: string[];
}

export type SignatureRecord = Omit<Signature, 'isSuperseded'>;

export interface AlertRequest {
  userId: string;
  kind: AlertKind;
}

/** The result of a rule: everything that one transaction commits. */
export interface OrderChange {
  order: OrderRecord;
  signature?: SignatureRecord;
  alerts: AlertRequest[];
  audit: { action: string; userId?: string | null; details?: Record<string, unknown> };
}
