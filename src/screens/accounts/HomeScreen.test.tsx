import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { flushUpdates, renderApp } from '../../testing/renderApp';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

test('reloads the accounts and the badge on pull to refresh', async () => {
  const { server } = await renderApp();
  server.profile = { ...server.profile, toSignCount: 7, expiringTodayCount: 2 };
  server.handlers['/api/accounts'] = () => ({ data: { banks: [], totals: [] } });
  await pullToRefresh();

  expect(screen.getByText('No accounts are linked to your platform contract.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Approvals, 7 to sign' })).toBeOnTheScreen();
  expect(screen.getByText('2 expire today')).toBeOnTheScreen();
});

test('keeps the balances under the retry banner when a refresh times out', async () => {
  const { server } = await renderApp();
  server.handlers['/api/accounts'] = () => ({ error: { code: 'timeout' } });
  await pullToRefresh();

  expect(screen.getByText('The server took too long to answer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Operating account')).toBeOnTheScreen();
});
