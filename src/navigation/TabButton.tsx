import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import Signature from 'lucide-react-native/icons/signature';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/selectors';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS = { Accounts: Landmark, Approvals: Signature, Alerts: Bell, Settings };
const MAX_BADGE_COUNT = 99;

interface Props {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(name: keyof TabParamList): void;
}

export const TabButton = memo(function TabButton({
  name,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useAppSelector(state => {
    if (name === 'Approvals') return selectProfile(state)?.toSignCount ?? 0;
    return name === 'Alerts' ? (selectProfile(state)?.unreadAlertCount ?? 0) : 0;
  });
  const label = t(`tabs.${name}`);
  const labelWithCount =
    name === 'Alerts'
      ? t('tabs.unread', { label, count })
      : t('tabs.toSign', { label, total: count });
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? labelWithCount : label}
      onPress={() => onPress(name)}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
      </View>
      <AppText variant="chip" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.badge }]}>
          <AppText variant="chip" color="onBadge" maxFontSizeMultiplier={1}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  icon: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: RADIUS.tile },
  badge: {
    position: 'absolute',
    top: 5,
    left: '52%',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
