import { createAttachmentRecord } from './attachmentRecord';

function getStorageKey(text) {
  const upload = {
    id: 'attachment',
    fileName: 'invoice.pdf',
    contentType: 'application/pdf',
    bytes: Buffer.from(text),
  };
  return createAttachmentRecord('order', upload, new Date()).storageKey;
}

test('storageKey of one attachment id is equal for equal bytes and differs for other bytes', () => {
  expect(getStorageKey('%PDF-1.7')).toBe(getStorageKey('%PDF-1.7'));
  expect(getStorageKey('%PDF-1.7')).not.toBe(getStorageKey('%PDF-1.4'));
});
