import type { OrderSummary } from '@paraphe/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDecision } from '../../../hooks/orders/useOrderDecision';
import { useWarningFormatter } from '../../../hooks/orders/useWarningFormatter';
import { AppText } from '../../common/AppText';
import { CheckMark } from '../../common/CheckMark';
import { Notice } from '../../common/Notice';
import { Column, Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';

interface Props {
  order: OrderSummary;
  decision: OrderDecision;
}

export function OrderWarnings({ order, decision }: Props): ReactNode {
  const { t } = useTranslation('orders', { keyPrefix: 'warnings' });
  const formatWarning = useWarningFormatter();
  return order.warnings.map(warning => {
    const isChecked = decision.acknowledgedKinds.includes(warning.kind);
    return (
      <Notice
        key={warning.kind}
        isStatic
        tone={warning.level === 'critical' ? 'error' : 'warning'}
        title={t(`${warning.kind}.title`)}
        body={formatWarning(warning, order.currency)}
      >
        {warning.level === 'critical' && order.canSign && (
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => decision.toggleAcknowledgement(warning.kind)}
          >
            <Row gap={8}>
              <CheckMark isChecked={isChecked} tone="error" />
              <Column fill>
                <AppText variant="label">{t(`${warning.kind}.acknowledgement`)}</AppText>
              </Column>
            </Row>
          </Touchable>
        )}
      </Notice>
    );
  });
}
