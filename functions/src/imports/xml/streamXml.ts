import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { ApiError } from '../../http/ApiError';
import type { FileErrorList } from '../FileErrorList';

const MAX_FILE_BYTES = 30_000_000;
const MAX_DEPTH = 64;
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface ElementListener {
  /** `line` and `column` start at 1 and locate the end of the opening tag. */
  openElement(tag: SaxesTagPlain, line: number, column: number): void;
  /** `text` is the character data since the previous tag. */
  closeElement(text: string): void;
}

/** Streams a file's elements to `listener`, and stops at the first syntax error or exceeded limit. */
export function streamXml(bytes: Buffer, listener: ElementListener, errors: FileErrorList): void {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ApiError(
      'payloadTooLarge',
      `the file has ${bytes.length} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  const parser = new SaxesParser({ xmlns: false, position: false });
  const throwSyntaxError = (message: string): never =>
    errors.throwFatalError({ line: parser.line, column: parser.column }, message);
  let depth = 0;
  let text = '';
  const appendText = (chunk: string): void => {
    text = text ? text + chunk : chunk;
  };

  parser.on('error', ({ message }) => throwSyntaxError(`malformed XML: ${message.slice(0, 200)}`));
  parser.on('doctype', () => throwSyntaxError('a DOCTYPE is not allowed'));
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', tag => {
    if (++depth > MAX_DEPTH) throwSyntaxError(`nesting exceeds ${MAX_DEPTH} levels`);
    listener.openElement(tag, parser.line, parser.column);
    text = '';
  });
  parser.on('closetag', () => {
    depth--;
    listener.closeElement(text);
    text = '';
  });

  if (bytes.length === 0) throwSyntaxError('the request body is empty');
  const xml = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  // The decoder substitutes U+FFFD for invalid bytes, which would silently corrupt a name.
  const invalidIndex = isUtf8(bytes) ? -1 : xml.indexOf(REPLACEMENT_CHARACTER);
  if (invalidIndex >= 0) {
    parser.write(xml.slice(0, invalidIndex));
    throwSyntaxError('invalid bytes for the declared encoding (UTF-8 when none is declared)');
  }
  parser.write(xml).close();
}
