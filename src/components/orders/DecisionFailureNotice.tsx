import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionFailure } from '../../hooks/orders/useDecision';
import type { Resource } from '../../hooks/useResource';
import { isOutcomeUnknown } from '../../services/appError';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

interface Props {
  failure: DecisionFailure;
  resource: Resource;
  /** What is true of an unconfirmed decision. Shown once `resource` has been reloaded. */
  children: ReactElement;
}

export function DecisionFailureNotice({ failure, resource, children }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'outcome' });
  if (!isOutcomeUnknown(failure.error)) {
    return <ErrorNotice error={failure.error} body={t('refusedBody')} />;
  }
  if ((resource.loadedAt ?? 0) < failure.failedAt) {
    return <Notice tone="warning" title={t('unknownTitle')} body={t('unknownBody')} />;
  }
  return children;
}
