import type { OrderSummary } from '@paraphe/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDecision } from '../../../hooks/orders/useOrderDecision';
import { AppText } from '../../common/AppText';
import { CheckMark } from '../../common/CheckMark';
import { Column, Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';
import { WarningNotice } from '../WarningNotice';

interface Props {
  order: OrderSummary;
  decision: OrderDecision;
}

export function OrderWarnings({ order, decision }: Props): ReactNode {
  const { t } = useTranslation('orders');
  return order.warnings.map(warning => {
    const isChecked = decision.acknowledgedKinds.includes(warning.kind);
    return (
      <WarningNotice key={warning.kind} warning={warning} currency={order.currency}>
        {warning.level === 'critical' && order.canSign && (
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => decision.toggleAcknowledgement(warning.kind)}
          >
            <Row gap={8}>
              <CheckMark isChecked={isChecked} tone="error" />
              <Column fill>
                <AppText variant="label">{t(`warnings.${warning.kind}.acknowledgement`)}</AppText>
              </Column>
            </Row>
          </Touchable>
        )}
      </WarningNotice>
    );
  });
}
