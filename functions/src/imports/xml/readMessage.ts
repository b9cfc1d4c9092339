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
  const nodeStack: PathNode[] = [];
  const recordStack: XmlRecord[] = [];
  let unmappedDepth = 0;
  let messageCount = 0;
  let textLine = 0;
  let textColumn = 0;

  function openEnvelopeElement(tag: SaxesTagPlain, line: number, column: number): void {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const type = name === 'Document' ? findTypeByNamespace(tag) : findTypeByElement(name);
    if (type && type !== expectedType) {
      errors.throwFatalError(
        { line, column },
        `expected a ${expectedType} document, found ${type}`,
      );
    }
    if (name === root.name) {
      nodeStack.push(root);
      messageCount++;
    }
  }

  function openElement(tag: SaxesTagPlain, line: number, column: number): void {
    const parent = nodeStack[nodeStack.length - 1];
    if (!parent) return openEnvelopeElement(tag, line, column);
    const node = unmappedDepth === 0 && findChild(parent, tag.name);
    if (!node) {
      unmappedDepth++;
      return;
    }
    nodeStack.push(node);
    textLine = line;
    textColumn = column;
    const { mapping, attribute, path } = node;
    if (mapping) recordStack.push(new XmlRecord(mapping, { line, column, path }, errors));
    if (attribute) appendText(attribute.field, tag.attributes[attribute.name] ?? '', path);
  }

  function appendText(field: string, text: string, path: string): void {
    recordStack.at(-1)?.appendText(field, text, { line: textLine, column: textColumn, path });
  }

  function closeElement(text: string): void {
    if (unmappedDepth > 0) {
      unmappedDepth--;
      return;
    }
    const node = nodeStack.pop();
    if (node?.textField) appendText(node.textField, text, node.path);
    const record = node?.mapping && recordStack.pop();
    if (record) node.mapping?.handleRecord(record);
  }

  streamXml(bytes, { openElement, closeElement }, errors);
  if (messageCount === 0) {
    errors.throwFatalError(
      FILE_START,
      `expected a ${expectedType} document, found no ${root.name} element`,
    );
  }
}
