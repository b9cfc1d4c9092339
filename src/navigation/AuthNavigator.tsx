import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import type { Credentials } from '../hooks/auth/useSignIn';
import { useBackButton } from '../hooks/useBackButton';
import { EnrolmentScreen } from '../screens/auth/EnrolmentScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPhase, sessionLocked } from '../store/slices/sessionSlice';

/** The session's phase selects the screen, so no gesture or back button can skip a step. */
export function AuthNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  // Registering a biometric key needs the code. It is held only here, until the app unlocks.
  const [credentials, setCredentials] = useState<Credentials>({ identifier: '', personalCode: '' });

  // Both would otherwise act on the hidden screens.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() =>
    phase === 'enrolling' ? dispatch(sessionLocked(null)) : BackHandler.exitApp(),
  );

  switch (phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'enrolling':
      return <EnrolmentScreen identifier={credentials.identifier} />;
    case 'onboarding':
      return <OnboardingScreen personalCode={credentials.personalCode} />;
    default:
      return <SignInScreen lastIdentifier={credentials.identifier} onSubmit={setCredentials} />;
  }
}
