import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from './buildOpenApiDocument';

writeFileSync('docs/openapi.json', JSON.stringify(buildOpenApiDocument()));
