// The entry point of debug builds: the native adapters, with the emulators of `npm run dev`.
import 'react-native-get-random-values';
import { connectAuthEmulator } from 'firebase/auth';
import { createBackend } from '../../src/services/backend';
import { registerApp } from '../../src/services/native/registerApp';
import { getStackAddresses, PROJECT_ID } from '../addresses';

// The iOS simulator shares the host's loopback; `npm run android` forwards these two ports.
const { functionsUrl, authUrl } = getStackAddresses(0);
const backend = createBackend({ functionsUrl, projectId: PROJECT_ID, apiKey: 'emulator' });
connectAuthEmulator(backend.auth, authUrl, { disableWarnings: true });

registerApp(backend);
