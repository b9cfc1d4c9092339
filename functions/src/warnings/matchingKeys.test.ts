import { buildOrderInput, GERMAN_IBAN } from '../orders/testing/ruleFixtures';
import { getDuplicateKey, getNameKey } from './matchingKeys';

test.each([
  ['Société Générale', 'SOCIETE GENERALE SA'],
  ['Silices de Loire', 'silices-de-loire, S.A.S.'],
  ['SARL Dupont', 'Dupont S.à r.l.'],
  ['SA Dupont', 'Dupont S. A.'],
  ['Dupont & Fils', 'Dupont et Fils (EURL)'],
  ['L’Œuvre', "L'OEUVRE"],
  ['A.B.C. S.A.', 'ABC'],
  ['Müller Straßenbau GmbH & Co. KG', 'MULLER STRASSENBAU'],
  ['Harbor Tooling Co.,Ltd.', 'Harbor Tooling Limited'],
  ['Nørdglas A/S', 'Nordglas'],
  ['Huta Łódź Sp. z o.o.', 'Huta Lodz'],
  ['Sili\u200Bces', 'Silices'],
  ['SAS', 'SAS AB'],
  ['Ромашка', 'РОМАШКА'],
])('getNameKey is equal for %j and %j', (name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

test.each([
  ['Silices de Loire', 'Silices du Rhône'],
  ['Sabatier', 'Batier SA'],
  ['AG Conseil', 'AB Conseil'],
  ['Atelier 21', 'Atelier 22'],
  ['SAS', 'SARL'],
  ['東京商事', '大阪商事'],
  ['+++', '***'],
])('getNameKey differs for %j and %j', (name, otherName) => {
  expect(getNameKey(name)).not.toBe(getNameKey(otherName));
});

test.each([
  [{ reference: 'INVOICE f 20931.' }, true],
  [{ reference: 'Invoice F20931' }, true],
  [{ beneficiaryName: 'Another name' }, true],
  [{ reference: 'Invoice F-20932' }, false],
  [{ reference: 'Invoice F-209-31' }, false],
  [{ amount: '1250.01' }, false],
  [{ currency: 'USD' }, false],
  [{ beneficiaryIban: GERMAN_IBAN }, false],
])('getDuplicateKey with %j is unchanged: %s', (changes, isEqual) => {
  expect(getDuplicateKey(buildOrderInput(changes)) === getDuplicateKey(buildOrderInput())).toBe(
    isEqual,
  );
});
