import { createTestOrder } from '../testing/factories';
import { createOrderSearch } from './searchOrders';

const searchOrders = createOrderSearch([
  createTestOrder({ id: 'energy', beneficiaryName: 'Énergie Alpine', amount: '18640.00' }),
  createTestOrder({ id: 'workshop', beneficiaryName: 'L’Atelier du Cœur', reference: 'F-20931' }),
  createTestOrder({ id: 'glass', beneficiaryName: 'Saint-Just (SA)', preparerName: 'Noé Haddad' }),
]);

test.each([
  ['', ['energy', 'workshop', 'glass']],
  ['  ENERGIE ', ['energy']],
  ['alpine énergie', ['energy']],
  ["l'atelier coeur", ['workshop']],
  ['f-20931', ['workshop']],
  ['20931', ['workshop']],
  ['saint just', ['glass']],
  ['(sa', ['glass']],
  ['noe', ['glass']],
  ['18640', ['energy']],
  ['€18,640.00', ['energy']],
  ['18\u00A0640,00 €', ['energy']],
  ['18.640', ['energy']],
  ['F-186', []],
  ['.*', []],
])('query "%s" matches %j', (query, expectedIds) => {
  expect(searchOrders(query).map(order => order.id)).toEqual(expectedIds);
});
