import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import type { Backend } from './platformServices';

export interface BackendSettings {
  functionsUrl: string;
  projectId: string;
  apiKey: string;
}

export function createBackend({ functionsUrl, projectId, apiKey }: BackendSettings): Backend {
  // In-memory persistence keeps Firebase's tokens out of AsyncStorage.
  const auth = initializeAuth(initializeApp({ projectId, apiKey }), {
    persistence: inMemoryPersistence,
  });
  return { functionsUrl, auth };
}
