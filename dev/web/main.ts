import { createElement, type ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { parsePhoneUrl } from './device/phoneUrl';

// Keep in step with the media query in panel/panel.css.
const WIDE_WINDOW_QUERY = '(min-width: 820px)';

async function loadRootComponent(): Promise<ComponentType> {
  const { isPhoneUrl, isAppClosed } = parsePhoneUrl();
  if (isAppClosed) return (await import('./system/HomeScreen')).HomeScreen;
  if (!isPhoneUrl && matchMedia(WIDE_WINDOW_QUERY).matches) {
    return (await import('./panel/DevPage')).DevPage;
  }
  return (await import('./BrowserApp')).BrowserApp;
}

document.body.classList.toggle('framed', window.parent !== window);
void loadRootComponent().then(component =>
  createRoot(document.getElementById('root') as HTMLElement).render(createElement(component)),
);
