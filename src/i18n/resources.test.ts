import { i18n } from '.';
import { RESOURCES } from './resources';

/** Maps each key path to the sorted placeholders of its text. */
function listPlaceholders(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

// tsc checks each key that the source uses against the English resources.
test('French has the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(RESOURCES.fr))).toEqual(
    Object.fromEntries(listPlaceholders(RESOURCES.en)),
  );
});

test.each([
  ['en', 1, '1 order awaits your signature'],
  ['en', 7, '7 orders await your signature'],
  ['fr', 1, '1 ordre attend votre signature'],
  ['fr', 7, '7 ordres attendent votre signature'],
])('selects the %s plural for count %d', (lng, count, expectedText) => {
  expect(i18n.t('toSign', { ns: 'accounts', lng, count })).toBe(expectedText);
});

test('interpolates markup and i18next syntax in a value as text', () => {
  const reason = '<b>A & B</b> {{name}} $t(common:retry) $&';
  expect(i18n.t('circuit.reason', { ns: 'orders', lng: 'en', reason })).toBe(`Reason: ${reason}`);
});
