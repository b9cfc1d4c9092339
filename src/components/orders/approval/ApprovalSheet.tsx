import type { Account } from '@paraphe/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval, Confirmation } from '../../../hooks/orders/useApproval';
import { useBiometry } from '../../../hooks/useBiometry';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import { CodeEntry } from '../../auth/CodeEntry';
import { Caption } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Sheet } from '../../common/Sheet';
import { ApprovalButtons } from './ApprovalButtons';
import { ApprovalReview } from './ApprovalReview';
import { ApprovalTotals } from './ApprovalTotals';
import { BatchResult } from './BatchResult';
import { PaymentLine } from './PaymentLine';

interface Props extends Pick<Confirmation, 'orders' | 'result'> {
  approval: Approval;
  /** Given on Order detail, where the user has just read the order. */
  debitAccount?: Account;
}

/** One sheet for the review, the proof and the result: iOS cannot swap two modals at once. */
export function ApprovalSheet({ approval, orders, result, debitAccount }: Props): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const biometry = useBiometry();
  const isOffline = useAppSelector(selectIsOffline);
  const [isCodeChosen, setIsCodeChosen] = useState(Boolean(debitAccount) && !biometry.isEnabled);
  const { status, closeConfirmation: onClose } = approval;

  if (result) {
    const doneButton = <Button label={t('common:done')} onPress={onClose} />;
    return (
      <Sheet title={t('result.title')} footer={doneButton} onClose={onClose}>
        <BatchResult orders={orders} result={result} />
      </Sheet>
    );
  }

  const title = t('approval.title', { count: orders.length });
  const offlineReason = isOffline && <Caption align="center">{t('selection.offline')}</Caption>;

  if (isCodeChosen || status.error?.code === 'invalidProof') {
    return (
      <Sheet title={title} isBusy={status.isPending} footer={offlineReason} onClose={onClose}>
        {orders.length === 1 && orders[0] ? (
          <Card color="primaryContainer">
            <PaymentLine order={orders[0]} />
          </Card>
        ) : (
          <ApprovalTotals orders={orders} />
        )}
        <CodeEntry
          status={status}
          isDisabled={isOffline}
          onComplete={personalCode => {
            setIsCodeChosen(true);
            approval.approveWithCode(personalCode);
          }}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      {offlineReason}
      <ApprovalButtons
        approval={approval}
        isDisabled={isOffline}
        onUseCode={() => setIsCodeChosen(true)}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      isBusy={status.isPending}
      list={<ApprovalReview orders={orders} debitAccount={debitAccount} />}
      footer={footer}
      onClose={onClose}
    />
  );
}
