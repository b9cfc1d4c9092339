import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const COMPACT_WINDOW_HEIGHT = 720;

export interface ActionKey {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface Props {
  digits: readonly string[];
  keyColor: ColorName;
  isDisabled: boolean;
  biometricKey?: ActionKey;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad(props: Props): ReactElement {
  const { digits, keyColor, isDisabled, biometricKey, onDigit, onDelete } = props;
  const { t } = useTranslation('auth');
  const { colors, window } = useTheme();
  const backgroundColor = colors[keyColor];
  const minHeight = window.height < COMPACT_WINDOW_HEIGHT ? 46 : 62;

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, { minHeight, backgroundColor }]}
      >
        <AppText variant="monoLarge" color={isDisabled ? 'secondaryText' : 'text'}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  function renderActionKey({ icon, label, onPress }: ActionKey): ReactElement {
    return (
      <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.key}>
        <Icon icon={icon} color="primary" size={28} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('code.keypad')} style={styles.grid}>
      {digits.slice(0, -1).map(renderDigitKey)}
      {biometricKey ? renderActionKey(biometricKey) : <View style={styles.key} />}
      {digits.slice(-1).map(renderDigitKey)}
      {renderActionKey({ icon: Delete, label: t('code.deleteDigit'), onPress: onDelete })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  key: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', borderRadius: RADIUS.card },
});
