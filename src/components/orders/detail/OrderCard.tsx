import type { Account, OrderSummary } from '@paraphe/schema';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { useLocale } from '../../../hooks/useLocale';
import { formatDate } from '../../../utils/formatDate';
import { formatAccountName } from '../../../utils/formatText';
import { Card, Divider } from '../../common/Card';
import { Chip } from '../../common/Chip';
import { DetailRow } from '../../common/DetailRow';
import { Column, Row } from '../../common/Stack';
import { DebitBalance } from '../DebitBalance';
import { SignatureProgress } from '../SignatureProgress';
import { OrderHeadline } from './OrderHeadline';

interface Props {
  order: OrderSummary;
  debitAccount: Account | undefined;
}

export const OrderCard = memo(function OrderCard({ order, debitAccount }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const formatInstant = useInstantFormatter('timestamp');
  const isPending = order.status === 'pending';
  const verification = order.beneficiaryVerification?.result;
  const fields = {
    reference: order.reference,
    executionDate: formatDate(order.executionDate, locale, 'long'),
    preparer: order.preparerName,
    createdAt: formatInstant(order.createdAt),
    debitAccount: formatAccountName(order.debitAccountLabel, order.debitAccountMaskedNumber),
  };
  return (
    <Card role="group" aria-label={t('detail.title')}>
      <OrderHeadline order={order} progress={<SignatureProgress {...order.signatureProgress} />} />
      {(verification === 'match' || verification === 'unavailable') && (
        <Row>
          <Chip
            label={t(`verification.${verification}`)}
            tone={verification === 'match' ? 'success' : 'neutral'}
            icon={verification === 'match' ? ShieldCheck : undefined}
          />
        </Row>
      )}
      <Column gap={8} style={styles.group}>
        <Divider />
        {(Object.keys(fields) as (keyof typeof fields)[]).map(name => (
          <DetailRow key={name} label={t(`detail.${name}`)} value={fields[name]} />
        ))}
        {debitAccount && <DebitBalance account={debitAccount} orders={isPending ? [order] : []} />}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  group: { marginTop: 6 },
});
