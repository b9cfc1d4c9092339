import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { version } from '../../package.json';
import { LOOPBACK_HOST, PROJECT_ID, type StackAddresses } from '../addresses';
import type { PageSettings } from '../web/pageSettings';
import { getOutputDirectory, ROOT_DIRECTORY } from './paths';

/** `watch` serves the sources. The other two serve a bundle that is built once, with that NODE_ENV. */
export type WebMode = 'watch' | 'development' | 'production';

// The .web.* files are the libraries' own; the app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createViteConfig(addresses: StackAddresses, pushUrl: string, mode: string): InlineConfig {
  const { portOffset, webUrl, functionsUrl, authUrl } = addresses;
  const settings: PageSettings = {
    appVersion: version,
    projectId: PROJECT_ID,
    functionsUrl,
    authUrl,
    pushUrl,
  };
  const listener = { host: LOOPBACK_HOST, port: Number(new URL(webUrl).port), strictPort: true };
  // Several React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    mode,
    root: join(ROOT_DIRECTORY, 'dev/web'),
    cacheDir: join(ROOT_DIRECTORY, `node_modules/.vite/${portOffset}`),
    logLevel: 'warn',
    clearScreen: false,
    define: { global: 'globalThis', __DEV__: mode === 'development', __PAGE_SETTINGS__: settings },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS } } },
    build: {
      outDir: join(getOutputDirectory(portOffset), 'web'),
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // The libraries' 'use client' directives have no meaning without server components.
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    server: { ...listener, warmup: { clientFiles: ['BrowserApp.tsx'] } },
    preview: listener,
  };
}

/** Builds the page if `webMode` needs it, and returns the function that starts listening. */
export async function prepareWebServer(
  addresses: StackAddresses,
  pushUrl: string,
  webMode: WebMode,
): Promise<() => Promise<unknown>> {
  const vite = await import('vite');
  const mode = webMode === 'production' ? 'production' : 'development';
  // Vite selects React's build from NODE_ENV, whatever `mode` is.
  Object.assign(process.env, { NODE_ENV: mode });
  const config = createViteConfig(addresses, pushUrl, mode);
  if (webMode === 'watch') return async () => (await vite.createServer(config)).listen();
  await vite.build(config);
  return () => vite.preview(config);
}
