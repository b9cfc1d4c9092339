import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../constants/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Resource } from '../../hooks/useResource';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { ResourceBanner } from './ResourceStatus';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  /** Adds the offline or retry banner, and a refresh button when there is no `action`. */
  resource?: Resource;
  /** Notices that stay visible while the content scrolls. */
  children?: ReactNode;
}

export function ScreenHeader({ resource, action, children, ...titleProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { isPending, runAction } = useAsyncAction();
  // With large text, the notices would otherwise leave no room for the content.
  const maxHeight = useTheme().window.height / 3;
  const refreshButton = resource && (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      isDisabled={isPending}
      onPress={() => runAction(resource.refresh)}
    />
  );
  return (
    <View>
      <TitleBar {...titleProps} action={action || refreshButton} />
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
  notices: { gap: ITEM_GAP, paddingHorizontal: GUTTER },
});
