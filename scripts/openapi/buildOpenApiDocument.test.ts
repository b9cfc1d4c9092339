import committedDocument from '../../docs/openapi.json';
import { routeTables } from '../../functions/src/routeTables';
import { buildOpenApiDocument } from './buildOpenApiDocument';

test('docs/openapi.json equals the output of `npm run openapi`', () => {
  expect(committedDocument).toEqual(JSON.parse(JSON.stringify(buildOpenApiDocument())));
});

test('docs/openapi.json has one distinct operationId per route', () => {
  const operations = Object.values(committedDocument.paths).flatMap(Object.values);
  const operationIds = new Set(operations.map(operation => operation.operationId));
  expect(operationIds.size).toBe(Object.values(routeTables).flat().length);
});
