import * as schemaExports from '@paraphe/schema';
import { z } from 'zod';
import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';
import { type FunctionName, routeTables } from '../../functions/src/routeTables';
import { version } from '../../package.json';
import { buildOperation, PATH_PARAMETER } from './buildOperation';

interface FunctionAccess {
  description: string;
  errorCodes: schemaExports.ErrorCode[];
}

const FUNCTIONS: Record<FunctionName, FunctionAccess> = {
  signIn: { description: 'Takes no token. Returns a Firebase custom token.', errorCodes: [] },
  enrolDevice: {
    description: 'Takes the ID token of a sign-in that answered enrolmentRequired.',
    errorCodes: ['unauthenticated', 'sessionExpired', 'contract', 'role'],
  },
  api: {
    description: "Takes the ID token of an enrolled device's session.",
    errorCodes: ['unauthenticated', 'sessionExpired', 'deviceRevoked', 'contract', 'role'],
  },
  admin: {
    description: 'Takes an ID token with the claim backOffice: true.',
    errorCodes: ['unauthenticated', 'role'],
  },
};

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Makes each exported object schema a component: `orderDetailSchema` becomes `OrderDetail`. */
function registerComponentNames(): void {
  for (const [exportName, schema] of Object.entries(schemaExports)) {
    if (schema instanceof z.ZodObject || schema instanceof z.ZodUnion) {
      z.globalRegistry.add(schema, { id: capitalise(exportName.replace(/Schema$/, '')) });
    }
  }
}

/** `post /api/orders/:id/approve` becomes `postApiOrderApprove`. */
function buildOperationId(method: string, path: string): string {
  const words = path.replace(/s\/:\w+/g, '').split(/\W/);
  return method + words.map(capitalise).join('');
}

export function buildOpenApiDocument(): ReturnType<typeof createDocument> {
  registerComponentNames();
  const paths: ZodOpenApiPathsObject = {};
  for (const name of Object.keys(FUNCTIONS) as FunctionName[]) {
    for (const route of routeTables[name]) {
      const expressPath = `/${name}${route.path}`.replace(/\/$/, '');
      (paths[expressPath.replace(PATH_PARAMETER, '{$1}')] ??= {})[route.method] = {
        operationId: buildOperationId(route.method, expressPath),
        tags: [name],
        ...(name === 'signIn' && { security: [] }),
        ...buildOperation(route, FUNCTIONS[name].errorCodes),
      };
    }
  }

  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Paraphe', version },
      servers: [
        {
          url: '{functionsUrl}',
          variables: {
            functionsUrl: {
              default: 'http://127.0.0.1:5001/demo-paraphe/europe-west1',
              description: 'In production, https://europe-west1-PROJECT_ID.cloudfunctions.net',
            },
          },
        },
      ],
      tags: Object.entries(FUNCTIONS).map(([name, { description }]) => ({ name, description })),
      security: [{ idToken: [] }],
      components: {
        securitySchemes: {
          idToken: { type: 'http', scheme: 'bearer', bearerFormat: 'Firebase ID token' },
        },
      },
      paths,
    },
    {
      override: ({ io, jsonSchema }) => {
        if (jsonSchema.format) delete jsonSchema.pattern;
        // A response may gain fields, so a generated client must not refuse unknown ones.
        if (io === 'output' && jsonSchema.additionalProperties === false)
          delete jsonSchema.additionalProperties;
      },
    },
  );
}
