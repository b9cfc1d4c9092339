import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometry } from '../../hooks/useBiometry';
import { useToastAction } from '../../hooks/useToastAction';
import { useAppDispatch } from '../../store/hooks';
import { disableBiometrics, enableBiometrics } from '../../store/thunks/biometrics';
import { CodeEntry } from '../auth/CodeEntry';
import { Sheet } from '../common/Sheet';
import { ToggleRow } from './ToggleRow';

export function BiometricToggle({ isOffline }: { isOffline: boolean }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'biometrics' });
  const dispatch = useAppDispatch();
  const { name: biometry, icon, isAvailable, isEnabled } = useBiometry();
  const enabling = useAsyncAction();
  const disabling = useToastAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleBiometrics(): void {
    enabling.clearError();
    if (isEnabled) disabling.runAction(() => dispatch(disableBiometrics()));
    else setIsSheetOpen(true);
  }

  function submitCode(personalCode: string): void {
    enabling.runAction(async () => {
      await dispatch(enableBiometrics(personalCode));
      setIsSheetOpen(false);
    });
  }

  return (
    <>
      <ToggleRow
        icon={icon}
        title={t('label', { biometry })}
        subtitle={t(isAvailable ? 'description' : 'unavailable')}
        isOn={isEnabled}
        isDisabled={isOffline || !isAvailable || disabling.isPending}
        onToggle={toggleBiometrics}
      />
      {isSheetOpen && (
        <Sheet
          title={t('confirm', { biometry })}
          isBusy={enabling.isPending}
          onClose={() => setIsSheetOpen(false)}
        >
          <CodeEntry status={enabling} onComplete={submitCode} />
        </Sheet>
      )}
    </>
  );
}
