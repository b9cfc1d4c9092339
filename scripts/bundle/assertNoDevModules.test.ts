import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertNoDevModules } from './assertNoDevModules';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'paraphe-bundle-'));
// A checkout under a directory named dev must not match.
const rootDirectory = path.join(temporaryDirectory, 'dev/paraphe');
const sourceMapPath = path.join(rootDirectory, 'functions/lib/index.js.map');

function checkSources(sources) {
  mkdirSync(path.dirname(sourceMapPath), { recursive: true });
  writeFileSync(sourceMapPath, JSON.stringify({ version: 3, sources }));
  assertNoDevModules(sourceMapPath, rootDirectory);
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each([
  ['absolute', rootDirectory],
  ['relative', '../..'],
])('with %s source paths', (_kind, pathPrefix) => {
  const productionSources = [
    'index.js',
    'functions/src/devices/revokeDevice.ts',
    'node_modules/library/dev/testing/index.js',
  ].map(modulePath => `${pathPrefix}/${modulePath}`);

  test('accepts production modules', () => {
    expect(() => checkSources(productionSources)).not.toThrow();
  });

  test.each([
    'dev/addresses.ts',
    'e2e/support/fixtures.ts',
    'bench/run.ts',
    'src/services/native/testing/nativeModules.ts',
    'src/config.test.ts',
  ])('throws an error naming %s', modulePath => {
    expect(() => checkSources([...productionSources, `${pathPrefix}/${modulePath}`])).toThrow(
      `development modules: ${modulePath}`,
    );
  });
});
