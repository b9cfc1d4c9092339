import { buildCircuit } from '../orders/testing/ruleFixtures';
import { findOverlappingCircuit, selectCircuit } from './amountBands';

const buildBand = (id, amountMin, amountMax, currency = null) =>
  buildCircuit([], { id, amountMin, amountMax, currency });

const CIRCUITS = [
  buildBand('small', '10.00', '1000.00'),
  buildBand('large', '1000.01', '9999999999999999.98'),
  buildBand('dollar', '500.00', null, 'USD'),
];

test.each([
  ['9.99', 'EUR', undefined],
  ['10.00', 'EUR', 'small'],
  ['1000.00', 'EUR', 'small'],
  ['1000.01', 'EUR', 'large'],
  ['9999999999999999.98', 'EUR', 'large'],
  ['9999999999999999.99', 'EUR', undefined],
  ['499.99', 'USD', 'small'],
  ['500.00', 'USD', 'dollar'],
  ['9999999999999999.99', 'USD', 'dollar'],
])('selectCircuit for %s %s returns %s', (amount, currency, expectedId) => {
  expect(selectCircuit(CIRCUITS, { amount, currency })?.id).toBe(expectedId);
});

test.each([
  [['new', '0.00', '9.99'], undefined],
  [['new', '0.00', '10.00'], 'small'],
  [['new', '20.00', '30.00'], 'small'],
  [['new', '0.00', null], 'small'],
  [['new', '9999999999999999.99', null], undefined],
  [['new', '0.00', null, 'GBP'], undefined],
  [['new', '9000.00', null, 'USD'], 'dollar'],
  [['small', '0.00', '1000.00'], undefined],
])('findOverlappingCircuit for %j returns %s', (band, expectedId) => {
  expect(findOverlappingCircuit(CIRCUITS, buildBand(...band))?.id).toBe(expectedId);
});
