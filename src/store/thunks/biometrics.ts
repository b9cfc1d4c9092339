import { buildApprovalPayload, type OrderSnapshot } from '@paraphe/schema';
import { i18n } from '../../i18n';
import type { AppError } from '../../services/appError';
import { readClaims } from '../../services/idToken';
import { UNTRACKED } from '../api/authApi';
import { devicesApi } from '../api/devicesApi';
import { requireEnrolment } from '../selectors';
import { enrolmentUpdated } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

const { setBiometricKey } = devicesApi.endpoints;

export function discardBiometricKey(): AppThunk {
  return async (dispatch, _getState, { biometricSigner }) => {
    dispatch(enrolmentUpdated({ isBiometricEnabled: false }));
    await biometricSigner.deleteKey();
  };
}

export function enableBiometrics(personalCode: string): AppThunk {
  return async (dispatch, getState, { biometricSigner }) => {
    const deviceId = requireEnrolment(getState()).device.id;
    const publicKey = await biometricSigner.createKey();
    await dispatch(
      setBiometricKey.initiate({ deviceId, publicKey, personalCode }, UNTRACKED),
    ).unwrap();
    dispatch(enrolmentUpdated({ isBiometricEnabled: true }));
  };
}

export function disableBiometrics(): AppThunk {
  return async (dispatch, getState) => {
    const deviceId = requireEnrolment(getState()).device.id;
    await dispatch(setBiometricKey.initiate({ deviceId, publicKey: null }, UNTRACKED)).unwrap();
    await dispatch(discardBiometricKey());
  };
}

/** Prompts once. Resolves to the signature, or to null when the user cancels. */
export function signWithBiometrics(
  payload: string,
  title: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { biometricSigner }) => {
    const prompt = { title, cancelLabel: i18n.t('cancel') };
    const result = await biometricSigner.signPayload(payload, prompt);
    switch (result.status) {
      case 'signed':
        return result.signature;
      case 'cancelled':
        return null;
      case 'failed':
        throw { code: 'biometricFailed' } satisfies AppError;
      case 'keyInvalidated':
        await dispatch(discardBiometricKey());
        throw { code: 'invalidProof' } satisfies AppError;
    }
  };
}

export function signApproval(
  requestId: string,
  snapshots: readonly OrderSnapshot[],
  promptTitle: string,
): AppThunk<Promise<string | null>> {
  return (dispatch, getState) => {
    const { sessionId } = readClaims(getState().session.idToken ?? '');
    const payload = buildApprovalPayload(sessionId, requestId, snapshots);
    return dispatch(signWithBiometrics(payload, promptTitle));
  };
}
