import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BrandMark } from '../../components/auth/BrandMark';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { useTheme } from '../../hooks/useTheme';

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <Column fill gap={32} style={styles.content}>
        <BrandMark />
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
