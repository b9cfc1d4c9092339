import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';

const VIEWER_DIRECTORY = 'src/services/viewer';
const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
/** The oldest engines that pdf.js's legacy build supports. */
const TARGET_ENGINES = ['safari16.4', 'chrome118'];

function encodeGzippedBase64(content: string | Buffer): string {
  return gzipSync(content, { level: 9 }).toString('base64');
}

function readPdfAssets(): Record<string, string> {
  const fontDirectory = join(PDFJS_DIRECTORY, 'standard_fonts');
  const fontPaths = readdirSync(fontDirectory)
    .filter(fileName => /\.(pfb|ttf)$/.test(fileName))
    .map(fileName => join(fontDirectory, fileName));
  // Without these decoders a JPEG 2000, JBIG2 or CCITT scan is drawn blank.
  const decoderPaths = ['openjpeg.wasm', 'jbig2.wasm'].map(fileName =>
    join(PDFJS_DIRECTORY, 'wasm', fileName),
  );
  return Object.fromEntries(
    [...fontPaths, ...decoderPaths].map(path => [
      basename(path),
      encodeGzippedBase64(readFileSync(path)),
    ]),
  );
}

function bundleEntry(fileName: string, define?: Record<string, string>): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(VIEWER_DIRECTORY, 'document', fileName)],
    bundle: true,
    minify: true,
    format: 'esm',
    target: TARGET_ENGINES,
    define,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const style = bundleEntry('viewer.css');
const mainScript = bundleEntry('main.ts', { PDF_ASSETS: JSON.stringify(readPdfAssets()) });
const loaderScript = bundleEntry('loader.ts', {
  MAIN_SCRIPT: JSON.stringify(encodeGzippedBase64(mainScript)),
});
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${toHashSource(loaderScript)} ${toHashSource(mainScript)} 'wasm-unsafe-eval'`,
  `style-src ${toHashSource(style)}`,
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${style}</style>
<script type="module">${loaderScript}</script>`;

writeFileSync(join(VIEWER_DIRECTORY, 'viewer.generated.json'), JSON.stringify({ html }));
