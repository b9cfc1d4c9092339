import { v5 as createNameBasedUuid } from 'uuid';

const SEED_NAMESPACE = '7c1d5f0e-3b52-4c49-9a47-5e2f8d6b1a90';

/** Ids are the same in every run, so the panel can refer to seeded records. */
export function createSeedId(name: string): string {
  return createNameBasedUuid(name, SEED_NAMESPACE);
}
