import type { ReactElement } from 'react';
import { device } from '../device/device';
import { buildPhoneUrl } from '../device/phoneUrl';
import iconUrl from '../icon.svg';
import { NotificationBanner } from './NotificationBanner';

// While the app is closed, the system displays push messages and a tap starts the app.
device.pushMessages.subscribe(message =>
  device.showNotification({ message, title: 'Paraphe', body: 'You have a new alert.' }),
);

/** What the phone shows while the app is not running. */
export function HomeScreen(): ReactElement {
  return (
    <main className="system-home">
      <a href={buildPhoneUrl(device.phoneId)}>
        <img src={iconUrl} alt="" />
        Paraphe
      </a>
      <NotificationBanner />
    </main>
  );
}
