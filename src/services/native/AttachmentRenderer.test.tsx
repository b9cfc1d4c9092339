import { nativeModules } from './testing/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AttachmentRenderer } from './AttachmentRenderer';

const mockPostMessage = jest.fn();
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: (_view, _commandName, [message]) => mockPostMessage(JSON.parse(message)),
}));

const onEvent = jest.fn();
const props = {
  base64: 'JVBERg==',
  mimeType: 'application/pdf',
  zoomFactor: 1,
  backgroundColor: '#F5F4F0',
  accessibilityLabel: 'F-20931.pdf',
  onEvent,
};

function emitNativeEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.getByLabelText('F-20931.pdf'), eventName, {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });
}

const emitMessage = message => emitNativeEvent('message', { data: JSON.stringify(message) });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<AttachmentRenderer {...props} />);
});

test('sends the file once the document is ready, and only the zoom when it changes', () => {
  expect(mockPostMessage).not.toHaveBeenCalled();

  emitMessage({ type: 'ready' });
  expect(mockPostMessage).toHaveBeenCalledWith({
    type: 'openFile',
    base64: 'JVBERg==',
    mimeType: 'application/pdf',
  });

  mockPostMessage.mockClear();
  screen.rerender(<AttachmentRenderer {...props} zoomFactor={2} />);
  expect(mockPostMessage.mock.calls).toEqual([[{ type: 'setZoom', zoomFactor: 2 }]]);
});

test('sends the file again when the document reloads', () => {
  emitMessage({ type: 'ready' });
  emitMessage({ type: 'ready' });

  expect(mockPostMessage.mock.calls.filter(([{ type }]) => type === 'openFile')).toHaveLength(2);
});

test('forwards pageChanged, which cancels the opening timeout', () => {
  const pageEvent = { type: 'pageChanged', pageNumber: 1, pageCount: 3 };
  emitMessage(pageEvent);
  act(() => jest.advanceTimersByTime(60_000));

  expect(onEvent.mock.calls).toEqual([[pageEvent]]);
});

test('reports failed when the file is not open after 30 s', () => {
  act(() => jest.advanceTimersByTime(30_000));
  expect(onEvent.mock.calls).toEqual([[{ type: 'failed' }]]);
});

test.each(['loadingError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports failed on %s',
  eventName => {
    emitNativeEvent(eventName);
    expect(onEvent.mock.calls).toEqual([[{ type: 'failed' }]]);
  },
);

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:0123456789', false],
  ['blob:null/1', false],
])('answers a navigation to %s with %s and opens no other app', (url, isAllowed) => {
  emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 7 });

  expect(nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls).toEqual([
    [isAllowed, 7],
  ]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
