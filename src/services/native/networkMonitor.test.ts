import './testing/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createNetworkMonitor } from './networkMonitor';

const emitState = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('reports the current state and each change without a reachability request', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();

  const unsubscribe = createNetworkMonitor().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

  emitState({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);

  emitState({ type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);

  unsubscribe();
  emitState({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchMock).not.toHaveBeenCalled();
});
