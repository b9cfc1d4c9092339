// Import this module first: it gives Jest's global object the gaps of Hermes under React Native.
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';

const MISSING_GLOBALS = [
  'Buffer',
  'BroadcastChannel',
  'crypto',
  'MessageChannel',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_GLOBALS) Reflect.deleteProperty(globalThis, name);
for (const name of MISSING_INTL_MEMBERS) Reflect.deleteProperty(Intl, name);
Object.assign(globalThis, { URL, URLSearchParams });

// Without synchronous native calls react-native-get-random-values falls back to Math.random.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });
