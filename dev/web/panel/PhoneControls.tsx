import { type ReactElement, useSyncExternalStore } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { ActionGroup } from './ActionGroup';
import { PanelCard } from './PanelCard';
import { pushScriptedAlert } from './pushScriptedAlert';
import { Toggle } from './Toggle';

export function PhoneControls({ device }: { device: SimulatedDevice }): ReactElement {
  const { subscribe, getState, updateState } = device.store;
  const state = useSyncExternalStore(subscribe, getState);

  const invalidateBiometricKey = (): string => {
    updateState({ biometricKey: null });
    return 'The key is gone, as after a new face is enrolled on a phone.';
  };

  return (
    <PanelCard title={`Phone ${device.phoneId} controls`}>
      <div>
        <Toggle
          label="Offline"
          isChecked={state.isOffline}
          onChange={isOffline => updateState({ isOffline })}
        />
        <Toggle
          label="App in the background"
          isChecked={state.appState === 'background'}
          onChange={isChecked => updateState({ appState: isChecked ? 'background' : 'active' })}
        />
        <Toggle
          label="App closed"
          isChecked={state.appState === 'closed'}
          onChange={isChecked => updateState({ appState: isChecked ? 'closed' : 'active' })}
        />
        <Toggle
          label="Notifications allowed"
          isChecked={state.notificationPermission === 'granted'}
          onChange={isChecked =>
            updateState({ notificationPermission: isChecked ? 'granted' : 'denied' })
          }
        />
        <Toggle
          label="Fail the next biometric prompt"
          isChecked={state.nextBiometricResult === 'failed'}
          onChange={isChecked => updateState({ nextBiometricResult: isChecked ? 'failed' : null })}
        />
      </div>
      <ActionGroup
        actions={{
          'Push an alert': () => pushScriptedAlert(device),
          'Invalidate biometrics': invalidateBiometricKey,
        }}
      />
    </PanelCard>
  );
}
