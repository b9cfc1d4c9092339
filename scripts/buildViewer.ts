import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';

const VIEWER_DIRECTORY = 'src/services/viewer';
const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
/** The oldest engines that pdf.js's legacy build supports. */
const TARGET_ENGINES = ['safari16.4', 'chrome118'];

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
      gzipSync(readFileSync(path), { level: 9 }).toString('base64'),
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

/**
 * One non-ASCII character makes Hermes store the whole document as UTF-16, and esbuild leaves those
 * of regular expression literals unescaped.
 */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const style = bundleEntry('viewer.css');
const script = escapeNonAscii(
  bundleEntry('main.ts', { PDF_ASSETS: JSON.stringify(readPdfAssets()) }),
);
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${toHashSource(script)} 'wasm-unsafe-eval'`,
  `style-src ${toHashSource(style)}`,
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${style}</style>
<script type="module">${script}</script>`;

writeFileSync(join(VIEWER_DIRECTORY, 'viewer.generated.json'), JSON.stringify({ html }));
