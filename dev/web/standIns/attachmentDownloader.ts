import axios from 'axios';
import { Buffer } from 'buffer';
import type { AttachmentDownloader } from '../../../src/services/platformServices';

export const attachmentDownloader: AttachmentDownloader = {
  async downloadAttachment({ url, idToken, timeoutMs, signal, onProgress }) {
    const idleTimeout = new AbortController();
    const startTimer = (): number => window.setTimeout(() => idleTimeout.abort(), timeoutMs);
    let timer = startTimer();
    try {
      const { status, data } = await axios.get<ArrayBuffer>(url, {
        headers: { Authorization: `Bearer ${idToken}` },
        responseType: 'arraybuffer',
        validateStatus: null,
        signal: AbortSignal.any([signal, idleTimeout.signal]),
        onDownloadProgress({ loaded }) {
          clearTimeout(timer);
          timer = startTimer();
          onProgress(loaded);
        },
      });
      return { httpStatus: status, base64: Buffer.from(data).toString('base64') };
    } finally {
      clearTimeout(timer);
    }
  },

  // Downloads stay in memory, so there is no file to remove.
  removeTemporaryFiles: () => Promise.resolve(),
};
