import { useEffect } from 'react';
import { showMessage } from 'react-native-flash-message';
import { useAsyncAction } from './useAsyncAction';
import { useErrorFormatter } from './useErrorFormatter';

/** An action with no form of its own, whose failure is shown as a toast. */
export function useToastAction(): ReturnType<typeof useAsyncAction> {
  const action = useAsyncAction();
  const formatError = useErrorFormatter();
  const message = action.error && formatError(action.error);
  useEffect(() => {
    if (message) showMessage({ type: 'danger', message });
  }, [message]);
  return action;
}
