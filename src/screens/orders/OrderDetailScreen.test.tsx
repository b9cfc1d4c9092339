import { buildApprovalPayload } from '@paraphe/schema';
import { fireEvent, screen } from '@testing-library/react-native';
import { DUPLICATE_WARNING } from '../../testing/factories';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
  TEST_CLAIMS,
} from '../../testing/renderApp';

const APPROVE_URL = '/api/orders/:id/approve';
const ACKNOWLEDGEMENT = 'I checked that this is not paid twice';

async function openOrder(overrides = {}) {
  const context = await renderApp(({ server }) => {
    server.order = { ...server.order, ...overrides };
    server.handlers[APPROVE_URL] = () => ({ error: { code: 'conflict' } });
  });
  await pressControl(/^Approvals/, 'tab');
  await pressControl(/^Transports Morvan/);
  return context;
}

async function editOrder(server, changes) {
  server.order = { ...server.order, ...changes, revision: server.order.revision + 1 };
  server.profile = { ...server.profile, toSignCount: server.profile.toSignCount + 1 };
  await advanceTime(30_000);
  await flushUpdates();
}

test('signs and sends the snapshot frozen at confirmation, not a refetched revision', async () => {
  const { server, services } = await openOrder();
  await pressControl('Approve');
  await editOrder(server, { amount: '9000.00' });
  await pressControl('Approve with Face ID');

  const [{ data: request }] = server.listRequests(APPROVE_URL);
  expect(request.order).toMatchObject({ revision: 1, amount: '1250.00' });
  expect(services.biometricSigner.signPayload).toHaveBeenCalledWith(
    buildApprovalPayload(TEST_CLAIMS.sessionId, request.requestId, [request.order]),
    { title: 'Approve €1,250.00 to Transports Morvan', cancelLabel: 'Cancel' },
  );
  expect(screen.getByText('This order was updated')).toBeOnTheScreen();
  expect(screen.getByText('€9,000.00')).toBeOnTheScreen();
});

test('clears the acknowledgement when a refetch changes the revision', async () => {
  const { server } = await openOrder({ warnings: [DUPLICATE_WARNING] });
  await pressControl(ACKNOWLEDGEMENT, 'checkbox');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await editOrder(server, { reference: 'Invoice 8' });

  expect(screen.getByText('This order was updated')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: ACKNOWLEDGEMENT })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('prompts and sends once on a double tap', async () => {
  const { server, services } = await openOrder();
  await pressControl('Approve');
  const button = screen.getByRole('button', { name: 'Approve with Face ID' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(services.biometricSigner.signPayload).toHaveBeenCalledTimes(1);
  expect(server.listRequests(APPROVE_URL)).toHaveLength(1);
});

test('removes the success toast on leaving the approved order', async () => {
  const { server } = await openOrder();
  server.handlers[APPROVE_URL] = () => ({ data: { ...server.order, status: 'approved' } });
  await pressControl('Approve');
  await pressControl('Approve with Face ID');
  expect(screen.getByText('Your approval is recorded')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.queryByText('Your approval is recorded')).toBeNull();
});

test('never resubmits after a timeout, and reuses requestId when the user retries', async () => {
  const { server } = await openOrder();
  server.handlers[APPROVE_URL] = () => ({ error: { code: 'timeout' } });
  await pressControl('Approve');
  await pressControl('Approve with Face ID');
  await advanceTime(60_000);
  expect(screen.getByText('Your decision is not recorded')).toBeOnTheScreen();
  expect(server.listRequests(APPROVE_URL)).toHaveLength(1);

  await pressControl('Approve');
  await pressControl('Approve with Face ID');
  const [first, second] = server.listRequests(APPROVE_URL);
  expect(second.data.requestId).toBe(first.data.requestId);
});

test.each(['selfApproval', 'notEligible', 'warningNotAcknowledged', 'conflict', 'invalidRequest'])(
  'shows no success when the server answers %s',
  async code => {
    const { server } = await openOrder();
    server.handlers[APPROVE_URL] = () => ({ error: { code } });
    await pressControl('Approve');
    await pressControl('Approve with Face ID');
    expect(screen.getByText('Your decision was not recorded.')).toBeOnTheScreen();
    expect(screen.queryByText('Your approval is recorded')).toBeNull();
  },
);

test.each([
  ['5000.00', 'EUR', false],
  ['5000.01', 'EUR', true],
  ['9000.00', 'USD', false],
])(
  'for %s %s on a balance of 5000.00 EUR, isExceeded is %s',
  async (amount, currency, expected) => {
    await openOrder({ amount, currency });
    expect(screen.queryByText('This order exceeds the booked balance.') !== null).toBe(expected);
  },
);

test.each([
  [{ result: 'match' }, true],
  [{ result: 'unavailable' }, false],
  [null, false],
])(
  'for beneficiaryVerification %j, isVerified is %s',
  async (beneficiaryVerification, expected) => {
    await openOrder({ beneficiaryVerification });
    expect(screen.queryByText('Name and IBAN checked by the bank') !== null).toBe(expected);
  },
);
