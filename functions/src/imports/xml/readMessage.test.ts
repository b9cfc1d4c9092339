import {
  addNamespacePrefix,
  buildDocument,
  listFileErrors,
  parseValidFile,
  wrapText,
} from '../testing/xml';
import { readMessage } from './readMessage';
import { defineRecord } from './XmlRecord';

const NAME = 'Œuvre Müller, 5 €';
const buildFile = (...children) => buildDocument('camt.053.001.08', 'BkToCstmrStmt', children);
const XML = buildFile(wrapText('Stmt/Nm', NAME));
const declareEncoding = encoding => XML.replace('UTF-8', encoding);

function parseNames(bytes, errors) {
  const names = [];
  const mapping = defineRecord('Stmt', { name: ['Nm'] }, record => names.push(record.texts.name));
  readMessage(bytes, 'camt.053', [mapping], errors);
  return names;
}

test.each([
  ['CRLF line ends', XML.replaceAll('\n', '\r\n')],
  ['CR line ends', XML.replaceAll('\n', '\r')],
  ['a UTF-8 BOM', `\uFEFF${XML}`],
  ['a UTF-8 BOM and another declared encoding', `\uFEFF${declareEncoding('ISO-8859-1')}`],
  ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le')],
  ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le').swap16()],
  ['UTF-16LE without a BOM', Buffer.from(declareEncoding('UTF-16LE'), 'utf16le')],
  [
    'windows-1252',
    Buffer.from(
      declareEncoding('windows-1252').replace('Œ', '\x8C').replace('€', '\x80'),
      'latin1',
    ),
  ],
  [
    'ISO-8859-15',
    Buffer.from(declareEncoding('ISO-8859-15').replace('Œ', '\xBC').replace('€', '\xA4'), 'latin1'),
  ],
  ['no XML declaration', XML.slice(XML.indexOf('<Document'))],
  ['no namespace', XML.replace(/ xmlns="[^"]+"/, '')],
  ['a namespace prefix', addNamespacePrefix(XML, 'ns2')],
  ['an envelope', `<Envelope><AppHdr/>${XML.slice(XML.indexOf('<Document'))}</Envelope>`],
  [
    'CDATA, a comment and a character reference',
    XML.replace('Müller', '<![CDATA[M]]>&#252;l<!-- x -->ler'),
  ],
  [
    'the same name in an unmapped element',
    XML.replace('</Stmt>', '<Ownr><Nm>Other</Nm></Ownr></Stmt>'),
  ],
])('reads the same text from a file with %s', (_description, file) => {
  expect(parseValidFile(parseNames, file)).toEqual([NAME]);
});

test('keeps a U+FFFD that the file really contains', () => {
  expect(parseValidFile(parseNames, buildFile(wrapText('Stmt/Nm', 'M\uFFFDller')))).toEqual([
    'M\uFFFDller',
  ]);
});

const buildNestedFile = depth => buildFile('<a>'.repeat(depth - 2) + '</a>'.repeat(depth - 2));

test('accepts 64 levels of nesting', () => {
  expect(listFileErrors(parseNames, buildNestedFile(64))).toEqual([]);
});

test.each([
  ['65 levels of nesting', buildNestedFile(65), 3, 'nesting exceeds 64 levels'],
  [
    'a DOCTYPE',
    XML.replace('<Document', '<!DOCTYPE Document [<!ENTITY a "b">]>\n<Document'),
    2,
    'DOCTYPE',
  ],
  ['a camt.052 namespace', XML.replace('camt.053', 'camt.052'), 2, 'found camt.052'],
  [
    'a prefixed pacs.008 namespace',
    addNamespacePrefix(XML.replace('camt.053', 'pacs.008'), 'a'),
    2,
    'found pacs.008',
  ],
  [
    'a camt.052 message without a namespace',
    '<Document><BkToCstmrAcctRpt/></Document>',
    1,
    'found camt.052',
  ],
  ['another XML vocabulary', '<html><body/></html>', 1, 'found no BkToCstmrStmt'],
  ['a missing end', XML.slice(0, XML.indexOf('</Stmt>')), 3, 'unclosed tag: Stmt'],
  ['no content', '', 1, 'the request body is empty'],
  ['CSV content', 'date;amount', 1, 'malformed XML'],
  [
    'Latin-1 bytes declared as UTF-8',
    Buffer.from(buildFile(wrapText('Stmt/Nm', 'Müller')), 'latin1'),
    3,
    'declared encoding',
  ],
])('refuses a file with %s', (_description, file, expectedLine, expectedMessage) => {
  expect(listFileErrors(parseNames, file)).toMatchObject([
    { line: expectedLine, message: expect.stringContaining(expectedMessage) },
  ]);
});

test('stops reading at 1,000 errors', () => {
  const parseWithErrors = (bytes, errors) => {
    const mapping = defineRecord('Stmt', {}, record => errors.addError(record.position, 'invalid'));
    readMessage(bytes, 'camt.053', [mapping], errors);
  };
  expect(listFileErrors(parseWithErrors, buildFile('<Stmt/>'.repeat(1500)))).toHaveLength(1000);
});
