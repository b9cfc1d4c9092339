import type { FileError } from '@paraphe/schema';
import { ApiError } from '../../http/ApiError';
import { FileErrorList } from '../FileErrorList';

/** Nests `content` in the elements of `path`. Null or undefined content yields no element. */
export function wrapXml(path: string, content: string | null | undefined): string {
  if (content === null || content === undefined) return '';
  return path.split('/').reduceRight((xml, name) => `<${name}>${xml}</${name}>`, content);
}

export function wrapText(path: string, text: string | number | null | undefined): string {
  return wrapXml(
    path,
    text?.toString().replace(/[<>&]/g, character => `&#${character.charCodeAt(0)};`),
  );
}

/** Builds the given elements, keyed by path. */
export function buildElements(texts: Record<string, string | number | null | undefined>): string {
  return Object.entries(texts)
    .map(([path, text]) => wrapText(path, text))
    .join('');
}

export function buildDocument(version: string, messageElement: string, children: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<Document xmlns="urn:iso:std:iso:20022:tech:xsd:${version}">`,
    wrapXml(messageElement, children.join('\n')),
    '</Document>',
  ].join('\n');
}

export function addNamespacePrefix(xml: string, prefix: string): string {
  return xml.replace(/<(\/?)(?=[A-Z])/g, `<$1${prefix}:`).replace('xmlns=', `xmlns:${prefix}=`);
}

/** Returns the number of the first line of `xml` that contains `text`. */
export function findLine(xml: string, text: string): number {
  return xml.split('\n').findIndex(line => line.includes(text)) + 1;
}

type FileParser<Result> = (bytes: Buffer, errors: FileErrorList) => Result;

export function parseValidFile<Result>(
  parseFile: FileParser<Result>,
  file: string | Buffer,
): Result {
  const errors = new FileErrorList();
  const result = parseFile(Buffer.from(file), errors);
  errors.assertEmpty();
  return result;
}

export function listFileErrors(parseFile: FileParser<unknown>, file: string | Buffer): FileError[] {
  try {
    parseValidFile(parseFile, file);
    return [];
  } catch (error) {
    if (error instanceof ApiError && error.details.errors) return error.details.errors;
    throw error;
  }
}
