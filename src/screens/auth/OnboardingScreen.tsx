import Bell from 'lucide-react-native/icons/bell';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureOffer } from '../../components/auth/FeatureOffer';
import { Screen } from '../../components/common/Screen';
import { useBiometry } from '../../hooks/useBiometry';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsApprover } from '../../store/selectors';
import { onboardingCompleted } from '../../store/slices/sessionSlice';
import { enableBiometrics } from '../../store/thunks/biometrics';
import { requestNotificationPermission } from '../../store/thunks/capabilities';

/** Offers biometrics, then notifications. A step that does not apply is skipped. */
export function OnboardingScreen({ personalCode }: { personalCode: string }): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const biometry = useBiometry();
  // A viewer receives no alerts.
  const needsPermission = useAppSelector(
    state => selectIsApprover(state) && state.capabilities.notificationPermission !== 'granted',
  );
  const [[step, ...nextSteps], setSteps] = useState([
    ...(biometry.isAvailable ? ['biometrics'] : []),
    ...(needsPermission ? ['notifications'] : []),
  ]);

  useLayoutEffect(() => {
    if (!step) dispatch(onboardingCompleted());
  }, [dispatch, step]);

  return (
    <Screen>
      {step === 'biometrics' && (
        <FeatureOffer
          icon={biometry.icon}
          title={t('biometrics.title', { biometry: biometry.name })}
          body={t('biometrics.body')}
          acceptLabel={t('biometrics.accept', { biometry: biometry.name })}
          onAccept={() => dispatch(enableBiometrics(personalCode))}
          onDone={() => setSteps(nextSteps)}
        />
      )}
      {step === 'notifications' && (
        <FeatureOffer
          icon={Bell}
          title={t('notifications.title')}
          body={t('notifications.body')}
          acceptLabel={t('notifications.accept')}
          onAccept={() => dispatch(requestNotificationPermission())}
          onDone={() => setSteps(nextSteps)}
        />
      )}
    </Screen>
  );
}
