import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, RADIUS } from '../../constants/layout';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDeadline } from '../../store/slices/sessionSlice';
import { extendSession } from '../../store/thunks/session';
import { Notice } from '../common/Notice';

const WARNING_SECONDS = 30;

export function SessionWarning(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const deadline = useAppSelector(selectDeadline);
  const canExtend = useAppSelector(state => deadline < state.session.totalDeadline);
  const count = useCountdown(deadline, WARNING_SECONDS + 1);
  if (count > WARNING_SECONDS) return null;

  const action = { label: t('session.extend'), onPress: () => void dispatch(extendSession()) };
  return (
    <View style={[styles.container, { top: top + 8 }]}>
      <Notice
        tone="warning"
        icon={Clock}
        title={t('session.warningTitle')}
        body={t(canExtend ? 'session.idleWarning' : 'session.totalWarning', { count })}
        action={canExtend ? action : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
