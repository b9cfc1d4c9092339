import type { Device } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { revokeDevice } from '../../store/thunks/settings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Sheet } from '../common/Sheet';

interface Props {
  device: Device;
  isCurrent: boolean;
  onClose(): void;
}

export function RevocationSheet({ device, isCurrent, onClose }: Props): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const dispatch = useAppDispatch();
  const { isPending, error, runAction } = useAsyncAction();

  async function confirmRevocation(): Promise<void> {
    await dispatch(revokeDevice(device.id));
    onClose();
    showMessage({ type: 'success', message: t('done') });
  }

  return (
    <Sheet title={t('confirmTitle', { label: device.label })} isBusy={isPending} onClose={onClose}>
      <AppText color="secondaryText">{t(isCurrent ? 'confirmCurrent' : 'confirmOther')}</AppText>
      <ErrorNotice error={error} />
      <Button
        tone="error"
        label={t('confirm')}
        isBusy={isPending}
        onPress={() => runAction(confirmRevocation)}
      />
    </Sheet>
  );
}
