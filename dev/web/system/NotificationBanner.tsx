import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { device } from '../device/device';
import iconUrl from '../icon.svg';
import './system.css';

const BANNER_DURATION_MS = 8000;

// An open Modal takes the focus back from a capturing listener on `document`; `window` is earlier.
addEventListener(
  'focus',
  event => {
    if (event.target instanceof Element && event.target.closest('.system-banner')) {
      event.stopPropagation();
    }
  },
  { capture: true },
);

/** Shows the newest notification. It stays for as long as the app is not in the foreground. */
export function NotificationBanner(): ReactElement | null {
  const { notifications, appState } = useSyncExternalStore(
    device.store.subscribe,
    device.store.getState,
  );
  const notification = notifications.find(entry => entry.isBannerVisible);
  const notificationId = notification?.id;

  useEffect(() => {
    if (!notificationId || appState !== 'active') return;
    const timer = setTimeout(() => device.hideBanners(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notificationId, appState]);

  if (!notification) return null;
  return (
    <aside className="system-banner" aria-label="System notification">
      <button
        type="button"
        data-testid="notification-banner"
        onClick={() => {
          device.hideBanners();
          device.tapNotification(notification.message);
        }}
      >
        <img src={iconUrl} alt="" />
        <span>
          <strong>{notification.title}</strong> {notification.body}
        </span>
      </button>
      <button type="button" aria-label="Hide the banner" onClick={() => device.hideBanners()}>
        ×
      </button>
    </aside>
  );
}
