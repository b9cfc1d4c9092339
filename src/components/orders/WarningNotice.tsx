import type { Warning } from '@paraphe/schema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningFormatter } from '../../hooks/orders/useWarningFormatter';
import { Notice } from '../common/Notice';

interface Props {
  warning: Warning;
  currency: string;
  children?: ReactNode;
}

export function WarningNotice({ warning, currency, children }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const formatWarning = useWarningFormatter();
  return (
    <Notice
      isStatic
      tone={warning.level === 'critical' ? 'error' : 'warning'}
      title={t(`warnings.${warning.kind}.title`)}
      body={formatWarning(warning, currency)}
    >
      {children}
    </Notice>
  );
}
