import { isDeepStrictEqual } from 'node:util';

export function listChangedFields<Data extends object>(
  storedRecord: Data | undefined,
  record: Data,
): string[] {
  return (Object.keys(record) as (keyof Data & string)[]).filter(
    field => !isDeepStrictEqual(storedRecord?.[field], record[field]),
  );
}
