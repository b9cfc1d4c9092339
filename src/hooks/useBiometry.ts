import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';

export interface Biometry {
  /** The sensor's name inside a sentence, such as "Face ID". */
  name: string;
  icon: LucideIcon;
  isAvailable: boolean;
  isEnabled: boolean;
}

export function useBiometry(): Biometry {
  const { t } = useTranslation();
  const biometryType = useAppSelector(state => state.capabilities.biometryType);
  const hasKey = useAppSelector(state => state.session.enrolment?.isBiometricEnabled ?? false);
  return {
    name: t(`biometry.${biometryType ?? 'generic'}`),
    icon: biometryType === 'faceId' ? ScanFace : Fingerprint,
    isAvailable: biometryType !== null,
    isEnabled: biometryType !== null && hasKey,
  };
}
