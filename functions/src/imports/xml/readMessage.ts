import type { SaxesTagPlain } from 'saxes';
import type { FileErrorList } from '../FileErrorList';
import {
  findTypeByElement,
  findTypeByNamespace,
  MESSAGE_ELEMENTS,
  type MessageType,
} from './messageTypes';
import { buildPathTree, findChild, type PathNode } from './pathTree';
import { streamXml } from './streamXml';
import { type RecordMapping, XmlRecord } from './XmlRecord';

export const FILE_START = { line: 1, column: 1 };

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Reads an ISO 20022 message, in any envelope and under any namespace prefix, and hands each record
 * to its mapping. Elements that no mapping names are not kept.
 */
export function readMessage(
  bytes: Buffer,
  expectedType: MessageType,
  mappings: readonly RecordMapping[],
  errors: FileErrorList,
): void {
  const root = buildPathTree(MESSAGE_ELEMENTS[expectedType], mappings);
  const outerRecords: (XmlRecord | undefined)[] = [];
  let record: XmlRecord | undefined;
  let node: PathNode | undefined;
  let unmappedDepth = 0;
  let messageCount = 0;
  let textLine = 0;
  let textColumn = 0;

  function openEnvelopeElement(tag: SaxesTagPlain, line: number, column: number): void {
    const name = getLocalName(tag);
    const type = name === 'Document' ? findTypeByNamespace(tag) : findTypeByElement(name);
    if (type && type !== expectedType) {
      errors.throwFatalError(
        { line, column },
        `expected a ${expectedType} document, found ${type}`,
      );
    }
    if (name === root.name) {
      node = root;
      messageCount++;
    }
  }

  function openElement(tag: SaxesTagPlain, line: number, column: number): void {
    if (!node) return openEnvelopeElement(tag, line, column);
    const child =
      unmappedDepth === 0 && (findChild(node, tag.name) ?? findChild(node, getLocalName(tag)));
    if (!child) {
      unmappedDepth++;
      return;
    }
    const { mapping, attribute, path } = child;
    node = child;
    textLine = line;
    textColumn = column;
    if (mapping) {
      outerRecords.push(record);
      record = new XmlRecord(mapping, { line, column, path }, errors);
    }
    if (attribute) appendText(attribute.fieldIndex, tag.attributes[attribute.name] ?? '', path);
  }

  function appendText(fieldIndex: number, text: string, path: string): void {
    record?.appendText(fieldIndex, text, { line: textLine, column: textColumn, path });
  }

  function closeElement(text: string): void {
    if (unmappedDepth > 0) {
      unmappedDepth--;
      return;
    }
    if (node?.textFieldIndex !== undefined) appendText(node.textFieldIndex, text, node.path);
    if (node?.mapping && record) {
      node.mapping.handleRecord(record);
      record = outerRecords.pop();
    }
    node = node?.parent;
  }

  streamXml(bytes, { openElement, closeElement }, errors);
  if (messageCount === 0) {
    errors.throwFatalError(
      FILE_START,
      `expected a ${expectedType} document, found no ${root.name} element`,
    );
  }
}
