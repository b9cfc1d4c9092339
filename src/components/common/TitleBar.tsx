import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../constants/layout';
import { Caption, Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

const MAX_HEADING_LENGTH = 32;

export interface TitleBarProps {
  title: string;
  overline?: string;
  action?: ReactNode;
  onBack?(): void;
}

export function TitleBar({ title, overline, action, onBack }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const subpageVariant = title.length > MAX_HEADING_LENGTH ? 'label' : 'heading';
  return (
    <Row style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
      <Column fill gap={0}>
        {overline !== undefined && <Caption maxFontSizeMultiplier={1.3}>{overline}</Caption>}
        <Heading variant={onBack ? subpageVariant : 'display'} maxFontSizeMultiplier={1.3}>
          {title}
        </Heading>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, marginHorizontal: GUTTER, marginVertical: ITEM_GAP },
});
