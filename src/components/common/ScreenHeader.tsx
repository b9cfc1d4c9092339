import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../constants/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Resource } from '../../hooks/useResource';
import { Caption, Heading } from './AppText';
import { IconButton } from './IconButton';
import { ResourceBanner } from './ResourceStatus';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  overline?: string;
  /** Adds the refresh button, and the offline or retry banner. */
  resource?: Resource;
  /** Replaces the refresh button. */
  action?: ReactNode;
  /** Notices that stay visible while the content scrolls. */
  children?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader(props: Props): ReactElement {
  const { title, overline, resource, action, children, onBack } = props;
  const { t } = useTranslation();
  const { isPending, runAction } = useAsyncAction();
  return (
    <Column gap={ITEM_GAP} style={styles.header}>
      <Row style={styles.titleRow}>
        {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
        <Column fill gap={0}>
          {overline !== undefined && <Caption maxFontSizeMultiplier={1.3}>{overline}</Caption>}
          <Heading variant={onBack ? 'heading' : 'display'} maxFontSizeMultiplier={1.3}>
            {title}
          </Heading>
        </Column>
        {action ||
          (resource && (
            <IconButton
              icon={RefreshCw}
              label={t('refresh')}
              isDisabled={isPending}
              onPress={() => runAction(resource.refresh)}
            />
          ))}
      </Row>
      {resource && <ResourceBanner resource={resource} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: ITEM_GAP },
  titleRow: { minHeight: 48 },
});
