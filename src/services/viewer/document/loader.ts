import { decodeGzippedBase64 } from './decodeBase64';

/** The bundle of main.ts, gzipped, in base64. Compression keeps 1 MB out of the app's bytecode. */
declare const MAIN_SCRIPT: string;

const text = await decodeGzippedBase64(MAIN_SCRIPT).text();
document.head.append(Object.assign(document.createElement('script'), { type: 'module', text }));
