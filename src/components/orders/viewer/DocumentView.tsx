import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivityRecorder } from '../../../hooks/useActivityRecorder';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { PreviewMimeType, RendererEvent } from '../../../services/platformServices';
import { AppText } from '../../common/AppText';
import { BottomBar } from '../../common/BottomBar';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { PreviewUnavailable } from './PreviewUnavailable';

const ZOOM_FACTORS = [1, 1.5, 2, 3, 4];

interface Props {
  fileName: string;
  base64: string;
  mimeType: PreviewMimeType;
}

export function DocumentView({ fileName, ...file }: Props): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { AttachmentRenderer } = useServices();
  const { colors } = useTheme();
  const recordActivity = useActivityRecorder();
  const [zoomIndex, setZoomIndex] = useState(0);
  const [lastEvent, setLastEvent] = useState<RendererEvent | null>(null);
  if (lastEvent?.type === 'failed') return <PreviewUnavailable reason="unreadable" />;

  return (
    <>
      <Column fill>
        <AttachmentRenderer
          {...file}
          zoomFactor={ZOOM_FACTORS[zoomIndex] ?? 1}
          backgroundColor={colors.background}
          accessibilityLabel={fileName}
          onEvent={event => (event.type === 'interacted' ? recordActivity() : setLastEvent(event))}
        />
      </Column>
      <BottomBar>
        <Row gap={4}>
          <Column fill>
            <AppText variant="bodyStrong" aria-live="polite">
              {lastEvent?.type === 'pageChanged'
                ? t('viewer.page', lastEvent)
                : t('common:loading')}
            </AppText>
          </Column>
          <IconButton
            icon={ZoomOut}
            label={t('viewer.zoomOut')}
            isDisabled={zoomIndex === 0}
            onPress={() => setZoomIndex(zoomIndex - 1)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('viewer.zoomIn')}
            isDisabled={zoomIndex === ZOOM_FACTORS.length - 1}
            onPress={() => setZoomIndex(zoomIndex + 1)}
          />
        </Row>
      </BottomBar>
    </>
  );
}
