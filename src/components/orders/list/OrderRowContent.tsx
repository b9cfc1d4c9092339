import type { OrderSummary } from '@paraphe/schema';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/useLocale';
import { formatShortDate } from '../../../utils/formatDate';
import { formatAccountName } from '../../../utils/formatText';
import { AmountText } from '../../common/AmountText';
import { AppText, Caption } from '../../common/AppText';
import { Chip } from '../../common/Chip';
import { SplitRow } from '../../common/SplitRow';
import { Row } from '../../common/Stack';
import { OrderStatusChip } from '../OrderStatusChip';
import { SignatureProgress } from '../SignatureProgress';

interface Props {
  order: OrderSummary;
  currentDate: string;
  hasStatus: boolean;
}

export function OrderRowContent({ order, currentDate, hasStatus }: Props): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const accountName = formatAccountName(order.debitAccountLabel, order.debitAccountMaskedNumber);
  return (
    <>
      <SplitRow
        align="flex-start"
        start={<AppText variant="bodyStrong">{order.beneficiaryName}</AppText>}
        end={<AmountText money={order} />}
      />
      <Caption>{`${order.preparerName} · ${accountName}`}</Caption>
      <Row wrap gap={6} style={styles.chips}>
        {order.executionDate === currentDate && order.status === 'pending' ? (
          <Chip tone="warning" label={t('common:today')} />
        ) : (
          <Chip label={formatShortDate(order.executionDate, locale)} />
        )}
        {hasStatus && <OrderStatusChip status={order.status} />}
        {order.warnings.map(({ kind, level }) => (
          <Chip
            key={kind}
            label={t(`warnings.${kind}.chip`)}
            tone={level === 'critical' ? 'error' : 'neutral'}
            icon={level === 'critical' ? TriangleAlert : undefined}
          />
        ))}
        <View style={styles.progress}>
          <SignatureProgress {...order.signatureProgress} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: 7 },
  progress: { marginLeft: 'auto' },
});
