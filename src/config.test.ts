import { parseBackendSettings } from './config';

const validSettings = {
  functionsUrl: 'https://europe-west1-bank.example.com',
  projectId: 'bank-production',
  apiKey: 'AIza_key-1',
};

test.each([
  ['https://europe-west1-bank.example.com', 'https://europe-west1-bank.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://api.example.com:8443/paraphe/v1/', 'https://api.example.com:8443/paraphe/v1'],
])('normalises functionsUrl "%s" to %s', (functionsUrl, expectedUrl) => {
  expect(parseBackendSettings({ ...validSettings, functionsUrl })).toEqual({
    ...validSettings,
    functionsUrl: expectedUrl,
  });
});

test.each([
  ['functionsUrl', ''],
  ['functionsUrl', 'http://api.example.com'],
  ['functionsUrl', 'http://127.0.0.1:5001/demo-paraphe/europe-west1'],
  ['functionsUrl', 'api.example.com'],
  ['functionsUrl', 'https://'],
  ['functionsUrl', 'https://user:password@api.example.com'],
  ['functionsUrl', 'https://api.example.com?region=eu'],
  ['projectId', ''],
  ['apiKey', ''],
  ['apiKey', undefined],
])('throws an error naming %s when it is "%s"', (field, value) => {
  expect(() => parseBackendSettings({ ...validSettings, [field]: value })).toThrow(`at ${field}`);
});
