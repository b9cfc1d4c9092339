export interface PageSettings {
  appVersion: string;
  projectId: string;
  functionsUrl: string;
  authUrl: string;
  pushUrl: string;
}

// Replaced by Vite: see `define` in dev/launcher/prepareWebServer.ts.
declare const __PAGE_SETTINGS__: PageSettings;

export const pageSettings = __PAGE_SETTINGS__;
