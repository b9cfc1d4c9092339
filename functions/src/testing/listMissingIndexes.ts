import indexFile from '../../../firestore.indexes.json';
import { getEmulatorSettings } from './emulators';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

function formatIndex(
  collectionGroup: string | undefined,
  queryScope: string,
  fields: IndexField[],
) {
  return JSON.stringify({
    collectionGroup,
    queryScope,
    fields: fields
      .filter(field => field.fieldPath !== '__name__')
      .map(({ fieldPath, order, arrayConfig }) => ({ fieldPath, order, arrayConfig })),
  });
}

const DECLARED_INDEXES = new Set([
  ...indexFile.indexes.map(index =>
    formatIndex(index.collectionGroup, index.queryScope, index.fields),
  ),
  ...indexFile.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) =>
      formatIndex(collectionGroup, queryScope, [{ fieldPath, ...mode }]),
    ),
  ),
]);

/**
 * Lists the indexes that the project's queries used and firestore.indexes.json lacks. The emulator
 * enforces none. Its report cannot tell an equality filter from an ascending sort, so every
 * reported index must be declared, with its fields in the reported order.
 */
export async function listMissingIndexes(projectId: string) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${getEmulatorSettings().firestoreHost}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage failed with status ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports
    .map(({ index }) => formatIndex(index.name.split('/').at(-3), index.queryScope, index.fields))
    .filter(index => !DECLARED_INDEXES.has(index));
}
