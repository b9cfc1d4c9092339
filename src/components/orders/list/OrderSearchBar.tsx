import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { useTheme } from '../../../hooks/useTheme';
import { AppTextInput } from '../../common/AppTextInput';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  onSelectAll(): void;
}

export function OrderSearchBar({ query, onChangeQuery, onSelectAll }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const backgroundColor = useTheme().colors.card;
  return (
    <Row wrap style={styles.bar}>
      <Row gap={2} style={[styles.field, { backgroundColor }]}>
        <Icon icon={Search} color="secondaryText" size={18} />
        <AppTextInput
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={onChangeQuery}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton icon={X} label={t('search.clear')} onPress={() => onChangeQuery('')} />
        )}
      </Row>
      <Button variant="text" label={t('selection.selectAll')} onPress={onSelectAll} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', rowGap: 0 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingLeft: 14, borderRadius: RADIUS.tile },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 6,
    fontSize: 15,
    borderRadius: RADIUS.tile,
  },
});
