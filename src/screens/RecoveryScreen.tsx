import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { baseApi } from '../store/api/baseApi';
import { useAppDispatch } from '../store/hooks';
import { cacheRestored } from '../store/slices/cacheSlice';

/** Shown after a render error. */
export function RecoveryScreen({ onReload }: { onReload(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function reloadApp(): void {
    // The data that caused the error may be cached, and would cause it again.
    dispatch(cacheRestored({}));
    dispatch(baseApi.util.resetApiState());
    onReload();
  }

  return (
    <Screen>
      <ScreenContent>
        <EmptyState icon={CircleAlert} title={t('recovery.title')} body={t('recovery.body')} />
        <Button label={t('recovery.action')} onPress={reloadApp} />
      </ScreenContent>
    </Screen>
  );
}
