import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AttachmentFile } from '../clients/BackOfficeClient';

export const DELIVERY_NOTE_IMAGE: AttachmentFile = {
  fileName: 'Delivery note BL-88214.jpg',
  mimeType: 'image/jpeg',
  bytes: readFileSync(join(__dirname, 'deliveryNote.jpg')),
};

/** A type that the viewer cannot preview. */
export const METER_READINGS_CSV: AttachmentFile = {
  fileName: 'Meter readings.csv',
  mimeType: 'text/csv',
  bytes: Buffer.from(
    'Meter,Estimated kWh,Actual kWh\nFurnace 2,1184000,1562400\nAnnealing line,296000,341800\n',
  ),
};
