import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../constants/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Resource } from '../../hooks/useResource';
import { useTheme } from '../../hooks/useTheme';
import { Caption, Heading } from './AppText';
import { IconButton } from './IconButton';
import { ResourceBanner } from './ResourceStatus';
import { Column, Row } from './Stack';

const MAX_HEADING_LENGTH = 32;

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
  // With large text, the notices would otherwise leave no room for the content.
  const maxHeight = useTheme().window.height / 3;
  const subpageVariant = title.length > MAX_HEADING_LENGTH ? 'label' : 'heading';
  return (
    <View style={styles.header}>
      <Row style={styles.titleRow}>
        {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
        <Column fill gap={0}>
          {overline !== undefined && <Caption maxFontSizeMultiplier={1.3}>{overline}</Caption>}
          <Heading variant={onBack ? subpageVariant : 'display'} maxFontSizeMultiplier={1.3}>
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
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.notices}
      >
        {resource && <ResourceBanner resource={resource} />}
        {children}
        {/* Adds a gap after the last notice, and none when there is no notice. */}
        <View />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  titleRow: { minHeight: 48, marginVertical: ITEM_GAP },
  notices: { gap: ITEM_GAP },
});
