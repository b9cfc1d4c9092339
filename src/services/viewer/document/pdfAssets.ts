import { decodeGzippedBase64 } from './decodeBase64';
import { reportFailure } from './hostChannel';

/** pdf.js's standard fonts and wasm decoders by file name, gzipped, in base64. */
declare const PDF_ASSETS: Record<string, string>;

/** Implements pdf.js's `StandardFontDataFactory` and `WasmFactory` options without a network. */
export class InlineAssetFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = PDF_ASSETS[filename];
    if (base64 === undefined) throw new Error(`asset ${filename} is not inlined`);
    return new Uint8Array(await decodeGzippedBase64(base64).arrayBuffer());
  }
}

/**
 * Implements pdf.js's `CMapReaderFactory` option. The predefined CJK CMaps are too large to inline,
 * and pdf.js would omit the text that needs one and report success.
 */
export class FailingCMapFactory {
  async fetch({ name }: { name: string }): Promise<never> {
    reportFailure();
    throw new Error(`CMap ${name} is not inlined`);
  }
}
