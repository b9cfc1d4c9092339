import type { Attachment } from '@paraphe/schema';
import { useEffect, useState } from 'react';
import type { AppError } from '../../services/appError';
import { downloadAttachmentFile } from '../../services/attachmentFile';
import { requestFailed } from '../../store/api/baseApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanRequest } from '../../store/selectors';
import { useServices } from '../useServices';

interface Download {
  receivedBytes: number;
  base64?: string;
  error?: AppError;
}

/** The file is held in this hook's state alone, and is released when the viewer closes. */
export function useAttachmentFile(attachment: Attachment): Download & { retry(): void } {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [download, setDownload] = useState<Download>({ receivedBytes: 0 });
  const [attemptCount, setAttemptCount] = useState(0);
  const idToken = useAppSelector(state => (selectCanRequest(state) ? state.session.idToken : null));
  const isLoaded = download.base64 !== undefined;

  useEffect(() => {
    if (!idToken || isLoaded) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (receivedBytes: number): void =>
      setDownload(current => ({ ...current, receivedBytes }));
    setDownload({ receivedBytes: 0 });
    void downloadAttachmentFile(services, attachment, { idToken, signal, onProgress }).then(
      result => {
        if (signal.aborted) return;
        if (result.error) dispatch(requestFailed({ error: result.error, idToken }));
        setDownload(current => ({
          ...current,
          ...(result.error ? result : { base64: result.data }),
        }));
      },
    );
    return () => controller.abort();
  }, [attachment, attemptCount, dispatch, idToken, isLoaded, services]);

  return { ...download, retry: () => setAttemptCount(attemptCount + 1) };
}
