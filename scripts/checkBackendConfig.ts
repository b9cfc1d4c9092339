// The Android and iOS release builds run this, so an app that could not start is never built.
import backendConfig from '../backend.config.json';
import { parseBackendSettings } from '../src/config';

console.log(`Building for ${parseBackendSettings(backendConfig).functionsUrl}`);
