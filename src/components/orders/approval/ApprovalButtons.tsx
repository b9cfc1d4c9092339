import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '../../../hooks/orders/useApproval';
import { useBiometry } from '../../../hooks/useBiometry';
import { Button } from '../../common/Button';
import { ErrorNotice } from '../../common/ErrorNotice';

interface Props {
  approval: Approval;
  isDisabled: boolean;
  onUseCode(): void;
}

export function ApprovalButtons({ approval, isDisabled, onUseCode }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'approval' });
  const biometry = useBiometry();
  const { isPending, error } = approval.status;
  return (
    <>
      <ErrorNotice error={error} />
      {biometry.isEnabled && (
        <Button
          icon={biometry.icon}
          label={t('withBiometrics', { biometry: biometry.name })}
          isBusy={isPending}
          isDisabled={isDisabled}
          onPress={approval.approveWithBiometrics}
        />
      )}
      <Button
        variant={biometry.isEnabled ? 'text' : 'filled'}
        label={t(biometry.isEnabled ? 'useCode' : 'withCode')}
        isDisabled={isDisabled || isPending}
        onPress={onUseCode}
      />
    </>
  );
}
