import { nativeModules } from './testing/nativeModules';
import { attachmentDownloader } from './attachmentDownloader';

const fileSystem = nativeModules.ReactNativeFs;
const files = new Map();

fileSystem.exists.mockImplementation(async path => files.has(path));
fileSystem.readFile.mockImplementation(async path => files.get(path));
fileSystem.readDir.mockImplementation(async () =>
  [...files.keys()].map(path => ({ path, name: path.split('/').at(-1) })),
);
fileSystem.unlink.mockImplementation(async path => {
  if (!files.delete(path)) throw new Error(`ENOENT: ${path}`);
});

beforeEach(() => {
  files.clear();
  jest.clearAllMocks();
});

/** Starts a download whose native side the test settles. */
function startDownload(controller = new AbortController()) {
  const nativeJob = {};
  fileSystem.downloadFile.mockImplementation(
    options =>
      new Promise((resolve, reject) => Object.assign(nativeJob, options, { resolve, reject })),
  );
  const onProgress = jest.fn();
  const result = attachmentDownloader.downloadAttachment({
    url: 'https://api.example.com/attachment',
    idToken: 'id-token',
    timeoutMs: 15_000,
    signal: controller.signal,
    onProgress,
  });
  return { nativeJob, controller, onProgress, result };
}

test('returns the bytes, reports progress and removes the file', async () => {
  const { nativeJob, onProgress, result } = startDownload();
  files.set(nativeJob.toFile, 'JVBERg==');
  fileSystem.onDownloadProgress.mock.lastCall[0]({ jobId: nativeJob.jobId, bytesWritten: 4 });
  nativeJob.resolve({ statusCode: 200 });

  expect(await result).toEqual({ httpStatus: 200, base64: 'JVBERg==' });
  expect(onProgress.mock.calls).toEqual([[4]]);
  expect(files.size).toBe(0);
  expect(nativeJob).toMatchObject({
    headers: { Authorization: 'Bearer id-token' },
    cacheable: false,
    connectionTimeout: 15_000,
    readTimeout: 15_000,
  });
});

test.each([
  [401, '{"code":"sessionExpired"}', '{"code":"sessionExpired"}'],
  [502, null, ''],
])(
  'returns the body of status %d, for which no file is written',
  async (statusCode, body, expectedBody) => {
    const { nativeJob, result } = startDownload();
    nativeJob.resolve({ statusCode, body });

    expect(await result).toEqual({ httpStatus: statusCode, base64: btoa(expectedBody) });
  },
);

test('rejects and removes the partial file when the connection drops', async () => {
  const { nativeJob, result } = startDownload();
  files.set(nativeJob.toFile, 'JVA=');
  nativeJob.reject(new Error('unexpected end of stream'));

  await expect(result).rejects.toThrow('unexpected end of stream');
  expect(files.size).toBe(0);
});

test('rejects when iOS reports a resumable interruption and leaves its promise pending', async () => {
  const { nativeJob, result } = startDownload();
  fileSystem.onDownloadResumable.mock.lastCall[0]({ jobId: nativeJob.jobId });

  await expect(result).rejects.toThrow('interrupted');
});

test('stops the job on abort, and rejects and removes the file when the job still completes', async () => {
  const { nativeJob, controller, result } = startDownload();
  controller.abort();
  files.set(nativeJob.toFile, 'JVBERg==');
  nativeJob.resolve({ statusCode: 200 });

  await expect(result).rejects.toThrow('aborted');
  expect(fileSystem.stopDownload).toHaveBeenCalledWith(nativeJob.jobId);
  expect(files.size).toBe(0);
});

test('sends no request when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startDownload(controller).result).rejects.toThrow('aborted');
  expect(fileSystem.downloadFile).not.toHaveBeenCalled();
});

test('removes only the files of interrupted downloads', async () => {
  const { nativeJob } = startDownload();
  files.set(nativeJob.toFile, '');
  files.set('/app/tmp/CFNetworkDownload_a1B2c3.tmp', '');
  files.set('/app/tmp/WebView', '');

  await attachmentDownloader.removeTemporaryFiles();

  expect([...files.keys()]).toEqual(['/app/tmp/WebView']);
});
