import type { Attachment } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttachmentFile } from '../../../hooks/orders/useAttachmentFile';
import { useLocale } from '../../../hooks/useLocale';
import type { PreviewMimeType } from '../../../services/platformServices';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import { formatFileSize } from '../../../utils/formatText';
import { Caption } from '../../common/AppText';
import { ErrorNotice } from '../../common/ErrorNotice';
import { OfflineNotice } from '../../common/OfflineNotice';
import { ProgressBar } from '../../common/ProgressBar';
import { ScreenContent } from '../../common/ScreenContent';
import { Column } from '../../common/Stack';
import { DocumentView } from './DocumentView';

interface Props {
  attachment: Attachment;
  mimeType: PreviewMimeType;
}

export function AttachmentPreview({ attachment, mimeType }: Props): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const isOffline = useAppSelector(selectIsOffline);
  const { base64, error, receivedBytes, retry } = useAttachmentFile(attachment);

  if (base64 !== undefined) {
    return <DocumentView fileName={attachment.fileName} base64={base64} mimeType={mimeType} />;
  }
  if (isOffline || error) {
    return (
      <ScreenContent>
        {isOffline ? (
          <OfflineNotice body={t('viewer.offline')} />
        ) : (
          <ErrorNotice
            error={error ?? null}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        )}
      </ScreenContent>
    );
  }

  const progress = receivedBytes / attachment.sizeBytes;
  const label = t('viewer.downloading', { size: formatFileSize(attachment.sizeBytes, locale) });
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(progress * 100)}
      fill
      gap={12}
      align="center"
      style={styles.progress}
    >
      <ProgressBar progress={progress} width={200} />
      <Caption>{label}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
});
