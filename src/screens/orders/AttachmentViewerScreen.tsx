import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AttachmentPreview } from '../../components/orders/viewer/AttachmentPreview';
import { PreviewUnavailable } from '../../components/orders/viewer/PreviewUnavailable';
import { isPreviewable } from '../../services/attachmentFile';
import type { StackScreenProps } from '../../types/navigation';

export function AttachmentViewerScreen(props: StackScreenProps<'AttachmentViewer'>): ReactElement {
  const { attachment } = props.route.params;
  return (
    <Screen>
      <ScreenHeader title={attachment.fileName} onBack={props.navigation.goBack} />
      {isPreviewable(attachment.mimeType) ? (
        <AttachmentPreview attachment={attachment} mimeType={attachment.mimeType} />
      ) : (
        <PreviewUnavailable reason="unsupported" />
      )}
    </Screen>
  );
}
