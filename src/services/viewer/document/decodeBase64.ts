export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

export function decodeGzippedBase64(base64: string): Response {
  const compressedStream = new Blob([decodeBase64(base64)]).stream();
  return new Response(compressedStream.pipeThrough(new DecompressionStream('gzip')));
}
