import type { ReactElement } from 'react';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import type { AppError } from '../../services/appError';
import { Notice, type NoticeProps } from './Notice';

interface Props extends Pick<NoticeProps, 'body' | 'action'> {
  error: AppError | null;
}

export function ErrorNotice({ error, ...noticeProps }: Props): ReactElement | null {
  const formatError = useErrorFormatter();
  return error && <Notice tone="error" title={formatError(error)} {...noticeProps} />;
}
