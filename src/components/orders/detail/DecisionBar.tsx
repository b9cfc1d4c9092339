import type { OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderDecision } from '../../../hooks/orders/useOrderDecision';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import { Caption } from '../../common/AppText';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';
import { Row } from '../../common/Stack';

interface Props {
  order: OrderSummary;
  /** The comments and attachments of this revision are on screen. */
  isDetailLoaded: boolean;
  decision: OrderDecision;
}

export function DecisionBar({ order, isDetailLoaded, decision }: Props): ReactElement | null {
  const { t } = useTranslation('orders');
  const isOffline = useAppSelector(selectIsOffline);
  const { unacknowledgedCount: count } = decision;

  if (!order.canSign) {
    const reason = order.cannotSignReason;
    return reason === null || reason === 'notPending' ? null : (
      <BottomBar>
        <Caption align="center">{t(`cannotSign.${reason}`)}</Caption>
      </BottomBar>
    );
  }
  if (!isDetailLoaded && !isOffline) return null;

  return (
    <BottomBar>
      {(isOffline || count > 0) && (
        <Caption align="center">
          {isOffline ? t('detail.offline') : t('detail.acknowledgeFirst', { count })}
        </Caption>
      )}
      <Row wrap>
        <Button
          variant="outlined"
          tone="error"
          label={t('detail.reject')}
          isDisabled={isOffline}
          style={styles.reject}
          onPress={decision.startRejection}
        />
        <Button
          label={t('detail.approve')}
          isDisabled={isOffline || count > 0}
          style={styles.approve}
          onPress={decision.startApproval}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  reject: { flexGrow: 1 },
  approve: { flexGrow: 20 },
});
