import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_GAP, RADIUS } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

export function LoadingSkeleton({
  blockHeights,
}: {
  blockHeights: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const { Skeleton } = useServices();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton
        blocks={blockHeights.map(height => ({ width: '100%', height, borderRadius: RADIUS.card }))}
        gap={ITEM_GAP}
        color={colors.neutralContainer}
        highlightColor={colors.card}
      />
    </View>
  );
}
