import { buildSync } from 'esbuild';
import { createServerBuildOptions } from './buildOptions';

const PRODUCTION_MODULE = /^(functions|schema)\/src\/(?!(.*\/)?testing\/)/;

const { metafile } = buildSync({
  ...createServerBuildOptions('functions/src/index.ts', 'functions/lib/index.js'),
  metafile: true,
  logLevel: 'info',
});

const forbiddenModules = Object.keys(metafile.inputs).filter(
  modulePath => !PRODUCTION_MODULE.test(modulePath),
);
if (forbiddenModules.length > 0) {
  throw new Error(
    `The server bundle contains non-production modules: ${forbiddenModules.join(', ')}`,
  );
}
