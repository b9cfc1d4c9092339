import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { getEmulatorSettings } from '../testing/emulators';

const DOCUMENT_PATHS = [
  'addresses/address/wrongCodes/attempt',
  'auditEvents/event',
  'banks/bank',
  'identifiers/12345678',
  'oneTimeCodes/owner',
  'organisations/own',
  'organisations/own/accounts/account',
  'organisations/own/accounts/account/transactions/transaction',
  'organisations/own/circuits/circuit',
  'organisations/own/orders/order',
  'organisations/own/orders/order/attachments/attachment',
  'organisations/own/orders/order/comments/comment',
  'organisations/own/orders/order/signatures/signature',
  'users/owner',
  'users/owner/alerts/alert',
  'users/owner/devices/device',
  'users/owner/sessions/session',
  'anyOtherCollection/document',
];

let environment;
beforeAll(async () => {
  setLogLevel('silent');
  const { hostname, port } = new URL(`http://${getEmulatorSettings().firestoreHost}`);
  const rules = readFileSync(require.resolve('../../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host: hostname, port: Number(port), rules },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    const record = {
      userId: 'owner',
      orgId: 'own',
      role: 'viewer',
      mobileOption: false,
      protocolContractActive: false,
    };
    await Promise.all(DOCUMENT_PATHS.map(path => setDoc(doc(firestore, path), record)));
  });
});
afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', null, {}],
  [
    'the owner',
    'owner',
    { orgId: 'own', role: 'approver', deviceId: 'device', sessionId: 'session' },
  ],
  ['a colleague', 'colleague', { orgId: 'own', role: 'admin' }],
  ["another organisation's user", 'outsider', { orgId: 'other', role: 'approver' }],
  ['the back office', 'backOffice', { backOffice: true }],
])('%s', (_title, userId, claims) => {
  let firestore;
  beforeAll(() => {
    firestore = (
      userId
        ? environment.authenticatedContext(userId, claims)
        : environment.unauthenticatedContext()
    ).firestore();
  });

  test.each(DOCUMENT_PATHS)('cannot get, list, create, update or delete %s', async path => {
    const reference = doc(firestore, path);
    const requests = [
      getDoc(reference),
      getDocs(reference.parent),
      getDocs(collectionGroup(firestore, reference.parent.id)),
    ];
    await Promise.all(requests.map(assertFails));
    await assertFails(addDoc(reference.parent, { userId, orgId: 'own' }));
    await assertFails(updateDoc(reference, { label: 'changed' }));
    await assertFails(deleteDoc(reference));
  });

  test.each([
    ['role', 'users/owner', 'approver'],
    ['mobileOption', 'organisations/own', true],
    ['protocolContractActive', 'organisations/own', true],
  ])('cannot write %s on %s', async (field, path, value) => {
    await assertFails(updateDoc(doc(firestore, path), { [field]: value }));
  });
});
