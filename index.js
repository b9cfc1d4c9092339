// Hermes has no crypto.getRandomValues. This import must precede every module that reads it.
import 'react-native-get-random-values';
import backendConfig from './backend.config.json';
import { parseBackendSettings } from './src/config';
import { createBackend } from './src/services/backend';
import { registerApp } from './src/services/native/registerApp';

registerApp(createBackend(parseBackendSettings(backendConfig)));
