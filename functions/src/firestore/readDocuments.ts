import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

type References<Records> = { [Index in keyof Records]: DocumentReference<Records[Index]> };
type Snapshots<Records> = { [Index in keyof Records]: DocumentSnapshot<Records[Index]> };

/** Reads documents of different types in one round trip. */
export function readDocuments<Records extends unknown[]>(
  reader: Firestore | Transaction,
  ...references: References<Records>
): Promise<Snapshots<Records>> {
  const untypedReader: Pick<Firestore, 'getAll'> = reader;
  return untypedReader.getAll(...(references as DocumentReference[])) as Promise<
    Snapshots<Records>
  >;
}
