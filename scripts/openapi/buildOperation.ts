import {
  type ErrorCode,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  idSchema,
} from '@paraphe/schema';
import { z } from 'zod';
import type {
  ZodOpenApiContentObject,
  ZodOpenApiOperationObject,
  ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Route } from '../../functions/src/http/defineRoute';

export const PATH_PARAMETER = /:(\w+)/g;

function buildJsonContent(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function buildFileContent(mediaType: string): ZodOpenApiContentObject {
  return { [mediaType]: { schema: { type: 'string', format: 'binary' } } };
}

function buildErrorResponses(errorCodes: ErrorCode[]): ZodOpenApiResponsesObject {
  const distinctCodes = [...new Set(errorCodes)];
  return Object.fromEntries(
    distinctCodes.map(errorCode => {
      const status = HTTP_STATUS_BY_ERROR_CODE[errorCode];
      const statusCodes = distinctCodes.filter(code => HTTP_STATUS_BY_ERROR_CODE[code] === status);
      return [
        status,
        { description: statusCodes.join(', '), content: buildJsonContent(errorResponseSchema) },
      ];
    }),
  );
}

/** `authenticationErrorCodes` are the refusals that every route of the function can give. */
export function buildOperation(
  route: Route<never>,
  authenticationErrorCodes: ErrorCode[],
): ZodOpenApiOperationObject {
  const { path, summary, query, body, fileContentType, response } = route;
  const pathFields = Array.from(path.matchAll(PATH_PARAMETER), ([, name]) => [name, idSchema]);
  const requestContent = fileContentType
    ? buildFileContent(fileContentType)
    : body && buildJsonContent(body);

  const errorCodes: ErrorCode[] = [
    ...authenticationErrorCodes,
    ...(route.errorCodes ?? []),
    'internal',
  ];
  if (pathFields.length > 0 || query || body) errorCodes.push('invalidRequest');
  if (pathFields.length > 0) errorCodes.push('notFound');
  if (body) errorCodes.push('payloadTooLarge');

  return {
    summary,
    requestParams: {
      path: z.object(Object.fromEntries(pathFields)),
      ...(query instanceof z.ZodObject && { query }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      200: {
        description: 'Success',
        content: response === 'file' ? buildFileContent('*/*') : buildJsonContent(response),
      },
      ...buildErrorResponses(errorCodes),
    },
  };
}
