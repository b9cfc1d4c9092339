import { z } from 'zod';
import { ApiError } from './ApiError';

const SECRET_FIELD = /code|token|proof|signature|challenge|^device$/i;
const MAX_VALUE_LENGTH = 60;
const MAX_REPORTED_ISSUES = 5;

function describeValue(field: string, value: unknown): string {
  // An object or an array is never shown, because it could hold a secret field.
  const isScalar = value === null || ['string', 'number', 'boolean'].includes(typeof value);
  if (!isScalar || SECRET_FIELD.test(field)) return '';
  const text = JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? ` ${text.slice(0, MAX_VALUE_LENGTH)}…` : ` ${text}`;
}

/** An invalidRequest that names `field` and, unless the field is a secret, its value. */
export function createFieldError(field: string, reason: string, value?: unknown): ApiError {
  return new ApiError('invalidRequest', `${field}${describeValue(field, value)}: ${reason}`, {
    field,
  });
}

function convertIssue(issue: z.core.$ZodIssue, input: unknown): ApiError {
  const { path, message } = issue;
  // The value as it was sent, before the schema trimmed or coerced it.
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], input);
  if (path.length > 0) return createFieldError(z.core.toDotPath(path), message, value);
  // A body that matches no member of a union is reported at the first member's invalid field.
  const memberPath = issue.code === 'invalid_union' ? issue.errors[0]?.[0]?.path : undefined;
  return createFieldError(z.core.toDotPath(memberPath ?? []) || 'body', message);
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => convertIssue(issue, input));
  const message = errors.map(error => error.message).join('; ');
  throw new ApiError('invalidRequest', message, errors[0]?.details);
}
