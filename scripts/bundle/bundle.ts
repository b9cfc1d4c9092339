import { assertNoDevModules } from './assertNoDevModules';
import { buildAppBundle, MAX_BYTECODE_SIZE_BYTES } from './buildAppBundle';

async function checkBundles(): Promise<void> {
  assertNoDevModules('functions/lib/index.js.map');
  for (const platform of ['ios', 'android'] as const) {
    const { bytecodeSizeBytes, sourceMapPath } = await buildAppBundle(platform);
    assertNoDevModules(sourceMapPath);
    console.log(`${platform}: ${(bytecodeSizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
    if (bytecodeSizeBytes > MAX_BYTECODE_SIZE_BYTES) {
      throw new Error(`bytecodeSizeBytes ${bytecodeSizeBytes} exceeds ${MAX_BYTECODE_SIZE_BYTES}`);
    }
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
