import { decodeCursor, encodeCursor } from './cursor';

const POSITION = { sortValues: ['2030-03-12', 7], documentId: '0c9d1c0e-5b0a' };
const encodeText = text => Buffer.from(text).toString('base64url');

test('decodes the position that was encoded under the same scope', () => {
  expect(decodeCursor('list', encodeCursor('list', POSITION), 2)).toEqual(POSITION);
});

test.each([
  ['text that is not base64', '%%%'],
  ['JSON that is not an array', encodeText('null')],
  ['an empty array', encodeText('[]')],
  ['a truncated cursor', encodeCursor('list', POSITION).slice(0, -4)],
  ['another scope', encodeCursor('otherList', POSITION)],
  ['too few sort values', encodeCursor('list', { ...POSITION, sortValues: [1] })],
  ['a nested sort value', encodeCursor('list', { ...POSITION, sortValues: [[[1]], 2] })],
  ['a lone surrogate', encodeCursor('list', { ...POSITION, sortValues: ['\ud83d', 2] })],
  ['a path as documentId', encodeCursor('list', { ...POSITION, documentId: '../users/1' })],
  ['a reserved documentId', encodeCursor('list', { ...POSITION, documentId: '__id__' })],
])('throws invalidRequest for %s', (_title, cursor) => {
  expect(() => decodeCursor('list', cursor, 2)).toThrow(
    expect.objectContaining({ code: 'invalidRequest', details: { field: 'cursor' } }),
  );
});
