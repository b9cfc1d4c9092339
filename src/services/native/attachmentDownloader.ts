import {
  downloadFile,
  exists,
  readDir,
  readFile,
  stopDownload,
  TemporaryDirectoryPath,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';
import type { AttachmentDownloader, DownloadRequest } from '../platformServices';

const PROGRESS_INTERVAL_MS = 100;
/** iOS writes to a CFNetworkDownload file and moves it to `toFile` when it is complete. */
const TEMPORARY_FILE_PATTERN = /^(attachment-|CFNetworkDownload_)/;

function downloadToFile(
  { url, idToken, timeoutMs, signal, onProgress }: DownloadRequest,
  filePath: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: filePath,
      headers: { Authorization: `Bearer ${idToken}` },
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // iOS never settles `promise` after an interruption that it could resume.
      resumable: () => reject(new Error(`download of ${url} was interrupted`)),
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    promise.then(resolve, reject);
  });
}

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted({ url, signal }: DownloadRequest): void {
  if (signal.aborted) throw new Error(`download of ${url} was aborted`);
}

export const attachmentDownloader: AttachmentDownloader = {
  async downloadAttachment(request) {
    throwIfAborted(request);
    const filePath = `${TemporaryDirectoryPath}/attachment-${createUuid()}`;
    try {
      const { statusCode, body } = await downloadToFile(request, filePath);
      throwIfAborted(request);
      // For an error status the library writes no file and returns the body as text.
      const base64 =
        statusCode === 200
          ? await readFile(filePath, 'base64')
          : Buffer.from(body ?? '').toString('base64');
      return { httpStatus: statusCode, base64 };
    } finally {
      if (await exists(filePath)) await unlink(filePath);
    }
  },

  async removeTemporaryFiles() {
    const entries = await readDir(TemporaryDirectoryPath);
    await Promise.all(
      entries
        .filter(({ name }) => TEMPORARY_FILE_PATTERN.test(name))
        .map(({ path }) => unlink(path)),
    );
  },
};
