import { z } from 'zod';
import type { BackendSettings } from './services/backend';

// A pattern instead of z.url(), which relies on URL: React Native's URL accepts any text.
const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?(\/[\w.~-]+)*$/i;

const backendSettingsSchema = z.object({
  functionsUrl: z
    .string()
    .trim()
    .overwrite(url => url.replace(/\/$/, ''))
    .regex(HTTPS_URL_PATTERN, 'expected an https:// address without credentials or a query'),
  projectId: z
    .string()
    .trim()
    .regex(/^[a-z][a-z\d-]+$/, 'expected a Firebase project id'),
  apiKey: z
    .string()
    .trim()
    .regex(/^[\w-]+$/, "expected the Firebase project's web API key"),
});

/** Validates the content of backend.config.json. The error names each invalid field. */
export function parseBackendSettings(backendConfig: unknown): BackendSettings {
  const { data: settings, error } = backendSettingsSchema.safeParse(backendConfig);
  if (error) throw new Error(`backend.config.json is invalid:\n${z.prettifyError(error)}`);
  return settings;
}
