import { createLineSchema, createTextSchema, foldText } from './text';

test('createLineSchema trims, composes accents and collapses white space', () => {
  expect(createLineSchema(30).parse('  E\u0301nergie \n Alpine ')).toBe('Énergie Alpine');
});

test.each(['', ' \n ', '\u200B', 'a\u0000b', 'abc\u202Edef', 'x'.repeat(31)])(
  'createLineSchema rejects %j',
  input => {
    expect(createLineSchema(30).safeParse(input).success).toBe(false);
  },
);

test('createTextSchema counts an emoji as one character and keeps line breaks', () => {
  expect(createTextSchema(3).parse('👍\n👍')).toBe('👍\n👍');
});

test('foldText removes case, accents and ligatures', () => {
  expect(foldText('CŒUR Énergie Straße Łódź')).toBe('coeur energie strasse lodz');
});
