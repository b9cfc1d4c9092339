import { createHash } from 'node:crypto';
import { z } from 'zod';
import { createFieldError } from '../http/parseInput';

const wellFormedStringSchema = z.string().regex(/^\P{Cs}*$/u);
const positionSchema = z.object({
  sortValues: z.array(z.union([wellFormedStringSchema, z.number(), z.boolean(), z.null()])),
  documentId: z.string().regex(/^[a-z\d][\w-]*$/i),
});

/** The last row of a page. */
type Position = z.infer<typeof positionSchema>;

/** The checksum ties a cursor to its list. It needs no key: a cursor only skips rows. */
export function encodeCursor(scope: string, { sortValues, documentId }: Position): string {
  const values = [documentId, ...sortValues];
  const checksum = createHash('sha256')
    .update(JSON.stringify([scope, values]))
    .digest('hex');
  return Buffer.from(JSON.stringify([checksum.slice(0, 12), ...values])).toString('base64url');
}

function parsePosition(cursor: string): Position | null {
  try {
    const [, documentId, ...sortValues]: unknown[] = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    return positionSchema.parse({ sortValues, documentId });
  } catch {
    return null;
  }
}

export function decodeCursor(scope: string, cursor: string, sortFieldCount: number): Position {
  const position = parsePosition(cursor);
  if (position?.sortValues.length !== sortFieldCount || encodeCursor(scope, position) !== cursor) {
    throw createFieldError('cursor', 'expected a nextCursor of the same list and filters', cursor);
  }
  return position;
}
