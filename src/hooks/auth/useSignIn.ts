import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEnrolment } from '../../store/slices/sessionSlice';
import { signInWithBiometrics, signInWithCode } from '../../store/thunks/signIn';
import { useAsyncAction, type ActionStatus } from '../useAsyncAction';

export interface Credentials {
  identifier: string;
  personalCode: string;
}

interface SignIn {
  identifier: string;
  isEditingIdentifier: boolean;
  /** The identifier is that of the user who enrolled this device. */
  isEnrolledUser: boolean;
  status: ActionStatus;
  editIdentifier(): void;
  confirmIdentifier(identifier: string): void;
  submitCode(personalCode: string): void;
  unlockWithBiometrics(): void;
}

export function useSignIn(
  lastIdentifier: string,
  onSubmit: (credentials: Credentials) => void,
): SignIn {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const enrolment = useAppSelector(selectEnrolment);
  const lockError = useAppSelector(state => state.session.lockError);
  const [initialIdentifier] = useState(lastIdentifier || (enrolment?.identifier ?? ''));
  const [identifier, setIdentifier] = useState(initialIdentifier);
  const [isEditingIdentifier, setIsEditingIdentifier] = useState(identifier === '');
  const { isPending, error, runAction, clearError } = useAsyncAction();
  const isLockErrorRelevant = !isPending && identifier === initialIdentifier;

  return {
    identifier,
    isEditingIdentifier,
    isEnrolledUser: enrolment?.identifier === identifier,
    status: { isPending, error: error ?? (isLockErrorRelevant ? lockError : null) },
    editIdentifier: () => {
      clearError();
      setIsEditingIdentifier(true);
    },
    confirmIdentifier: confirmedIdentifier => {
      setIdentifier(confirmedIdentifier);
      setIsEditingIdentifier(false);
    },
    submitCode: personalCode => {
      onSubmit({ identifier, personalCode });
      runAction(() => dispatch(signInWithCode(identifier, personalCode)));
    },
    unlockWithBiometrics: () => runAction(() => dispatch(signInWithBiometrics(t('unlock.prompt')))),
  };
}
