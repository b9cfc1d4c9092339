import { useTranslation } from 'react-i18next';
import type { AppError } from '../services/appError';
import { formatTime } from '../utils/formatDate';

/** Returns a function that words an error for the user. */
export function useErrorFormatter(): (error: AppError) => string {
  const { t } = useTranslation('errors');
  return ({ code, remainingAttempts = 0, lockedUntil, retryAfterMs = 1 }) => {
    switch (code) {
      case 'badCredentials':
        return t(code, { count: remainingAttempts });
      case 'locked':
        return lockedUntil ? t(code, { time: formatTime(lockedUntil) }) : t('refused');
      case 'rateLimited':
        return t(code, { count: Math.ceil(retryAfterMs / 60_000) });
      case 'unauthenticated':
        return t('sessionExpired');
      case 'internal':
        return t('unexpected');
      case 'invalidRequest':
      case 'orderLocked':
      case 'payloadTooLarge':
      case 'circuitOverlap':
      case 'noMatchingCircuit':
      case 'unsatisfiableCircuit':
      case 'executionDatePassed':
      case 'invalidFile':
        return t('refused');
      default:
        return t(code);
    }
  };
}
