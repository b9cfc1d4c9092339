import firebaseConfig from '../firebase.dev.json';

export const LOOPBACK_HOST = '127.0.0.1';
export const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;
export const PROJECT_ID = 'demo-paraphe';
const WEB_PORT = 5173;
const MAX_PORT_OFFSET = 20_000;

/** Where one running set of emulators and its dev page listen. */
export interface StackAddresses {
  portOffset: number;
  webUrl: string;
  functionsUrl: string;
  authUrl: string;
  firestoreUrl: string;
}

export function getStackAddresses(portOffset = readPortOffset()): StackAddresses {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  const buildUrl = (port: number): string => `http://${LOOPBACK_HOST}:${port + portOffset}`;
  return {
    portOffset,
    webUrl: buildUrl(WEB_PORT),
    functionsUrl: `${buildUrl(functions.port)}/${PROJECT_ID}/europe-west1`,
    authUrl: buildUrl(auth.port),
    firestoreUrl: buildUrl(firestore.port),
  };
}

function readPortOffset(): number {
  const setting = process.env.PARAPHE_PORT_OFFSET ?? '0';
  const portOffset = Number(setting);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(
      `PARAPHE_PORT_OFFSET "${setting}" is not an integer from 0 to ${MAX_PORT_OFFSET}`,
    );
  }
  return portOffset;
}
