import { type ReactElement, useState } from 'react';
import type { ReceivedEmail } from '../../functions/SharedState';
import { buildPhoneUrl } from '../device/phoneUrl';
import { SimulatedDevice } from '../device/SimulatedDevice';
import iconUrl from '../icon.svg';
import { BackOfficeControls } from './BackOfficeControls';
import { ClockControls } from './ClockControls';
import './controls.css';
import { Mailbox } from './Mailbox';
import './panel.css';
import { devClient } from './panelClients';
import { PhoneControls } from './PhoneControls';
import { TestLogins } from './TestLogins';
import { Toggle } from './Toggle';
import { usePolling } from './usePolling';

const DEVICES = [new SimulatedDevice('1'), new SimulatedDevice('2')];
// Kept in sessionStorage because a source change reloads the page.
const PHONE_COUNT_KEY = 'phoneCount';

async function fetchServerState(): Promise<{ emails: ReceivedEmail[]; offsetMs: number }> {
  return { emails: await devClient.listEmails(), offsetMs: await devClient.getClockOffset() };
}

export function DevPage(): ReactElement {
  const { value: serverState, hasFailed } = usePolling(fetchServerState);
  const [phoneCount, setPhoneCount] = useState(
    Number(sessionStorage.getItem(PHONE_COUNT_KEY) ?? 1),
  );
  const devices = DEVICES.slice(0, phoneCount);

  const savePhoneCount = (count: number): void => {
    sessionStorage.setItem(PHONE_COUNT_KEY, String(count));
    setPhoneCount(count);
  };

  return (
    <main className="dev-page">
      {devices.map(({ phoneId }) => (
        // An iframe confines the app's Modals, which react-native-web portals into document.body.
        <iframe key={phoneId} title={`Phone ${phoneId}`} src={buildPhoneUrl(phoneId)} />
      ))}
      <div className="panel">
        <header>
          <img src={iconUrl} alt="" />
          <h1>
            Paraphe <small>Development page</small>
          </h1>
          <Toggle
            label="Second phone"
            isChecked={phoneCount === 2}
            onChange={isChecked => savePhoneCount(isChecked ? 2 : 1)}
          />
        </header>
        {hasFailed && (
          <p role="alert" className="error">
            The emulators do not answer. Is npm run dev still running?
          </p>
        )}
        <div className="column">
          <TestLogins />
          <Mailbox emails={serverState?.emails ?? []} />
          <BackOfficeControls />
        </div>
        <div className="column">
          {devices.map(device => (
            <PhoneControls key={device.phoneId} device={device} />
          ))}
          <ClockControls offsetMs={serverState?.offsetMs ?? 0} />
        </div>
      </div>
    </main>
  );
}
