import type { Device } from '@paraphe/schema';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { LIST_ROW_STYLE, ListCard } from '../common/Card';
import { Chip } from '../common/Chip';
import { TileRow } from '../common/TileRow';
import { RevocationSheet } from './RevocationSheet';

interface Props {
  devices: readonly Device[];
  isOffline: boolean;
}

export function DeviceList({ devices, isOffline }: Props): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const formatInstant = useInstantFormatter();
  const currentDeviceId = useAppSelector(state => state.session.enrolment?.device.id);
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);

  function renderDevice(device: Device): ReactElement {
    const { id, label, revoked, enrolledAt } = device;
    const enrolment = t('enrolled', { instant: formatInstant(enrolledAt) });
    return (
      <View key={id} role="group" aria-label={label} style={LIST_ROW_STYLE}>
        <TileRow
          icon={Smartphone}
          tone={id === currentDeviceId ? 'success' : 'neutral'}
          title={label}
          subtitle={id === currentDeviceId ? `${t('current')}\n${enrolment}` : enrolment}
        >
          {revoked ? (
            <Chip tone="neutral" label={t('revoked')} />
          ) : (
            <Button
              variant="text"
              tone="error"
              label={t('revoke')}
              accessibilityLabel={t('revokeLabel', { label })}
              isDisabled={isOffline}
              onPress={() => setDeviceToRevoke(device)}
            />
          )}
        </TileRow>
      </View>
    );
  }

  return (
    <>
      <ListCard>{devices.map(renderDevice)}</ListCard>
      {deviceToRevoke && (
        <RevocationSheet
          device={deviceToRevoke}
          isCurrent={deviceToRevoke.id === currentDeviceId}
          onClose={() => setDeviceToRevoke(null)}
        />
      )}
    </>
  );
}
