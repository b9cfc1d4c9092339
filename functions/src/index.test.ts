import * as functions from './index';

test('exports the five functions in europe-west1, each bound to both secrets', () => {
  expect(Object.keys(functions).sort()).toEqual([
    'admin',
    'api',
    'enrolDevice',
    'hourlyJob',
    'signIn',
  ]);
  for (const cloudFunction of Object.values(functions)) {
    // The Firebase CLI deploys a function from this manifest entry.
    expect(cloudFunction.__endpoint).toMatchObject({
      region: ['europe-west1'],
      secretEnvironmentVariables: [{ key: 'CODE_SECRET' }, { key: 'SMTP_PASSWORD' }],
    });
  }
  expect(functions.hourlyJob.__endpoint.scheduleTrigger.schedule).toBe('0 * * * *');
});
