import { v5 as createNameBasedId } from 'uuid';

// Changing the namespace or a caller's parts makes a repeated import create duplicates.
const IMPORT_NAMESPACE = '6f1d3c52-8a47-4e0b-9b35-7c2e5d90a4f1';

/** Returns the same UUID for the same `parts`, which makes an import repeatable. */
export function deriveId(...parts: unknown[]): string {
  return createNameBasedId(Buffer.from(JSON.stringify(parts)), IMPORT_NAMESPACE);
}
