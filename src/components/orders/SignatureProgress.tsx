import type { OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Stack';

export function SignatureProgress(progress: OrderSummary['signatureProgress']): ReactElement {
  const { t } = useTranslation('orders');
  const { signedCount, requiredCount } = progress;
  return (
    <Row accessible role="img" aria-label={t('progress', { signedCount, requiredCount })} gap={6}>
      <ProgressBar progress={signedCount / requiredCount} width={44} />
      <AppText variant="monoSmall">{`${signedCount}/${requiredCount}`}</AppText>
    </Row>
  );
}
