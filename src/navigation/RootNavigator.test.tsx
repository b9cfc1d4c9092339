import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../testing/renderApp';

const MINUTE_MS = 60_000;
const queryHome = () => screen.queryByText('Banque du Rhône');

describe('start-up', () => {
  test('resumes a live session and removes leftover attachment files', async () => {
    const { services } = await renderApp();
    expect(queryHome()).toBeOnTheScreen();
    expect(services.attachmentDownloader.removeTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('does not write the restored enrolment and token back to the Keychain', async () => {
    const { services } = await renderApp(({ services }) =>
      jest.spyOn(services.credentialStore, 'setItem'),
    );
    expect(services.credentialStore.setItem.mock.calls.map(([key]) => key)).toEqual(['cacheKey']);
  });

  test.each(['sessionExpired', 'network'])('opens Sign-in when GET /me gives %s', async code => {
    const { services } = await renderApp(({ server }) => {
      server.handlers['/api/me'] = () => ({ error: { code } });
    });
    expect(screen.getByText('0412 8837 65')).toBeOnTheScreen();
    expect(await services.credentialStore.getItem('session')).toBeNull();
  });

  test('erases Keychain entries and the biometric key that outlived a reinstall', async () => {
    const { services } = await renderApp(({ services }) =>
      services.storage.removeItem('preferences'),
    );
    expect(screen.getByLabelText('Customer identifier')).toHaveDisplayValue('');
    expect(await services.credentialStore.getAllKeys()).toEqual([]);
    expect(services.biometricSigner.deleteKey).toHaveBeenCalled();
  });
});

describe('session limits', () => {
  test('polls without extending, warns 30 s before the idle limit, then locks', async () => {
    const { server } = await renderApp();
    await advanceTime(4 * MINUTE_MS + 25_000);
    expect(screen.queryByText('Your session is about to end')).toBeNull();
    await advanceTime(10_000);
    expect(screen.getByText('You will be signed out in 25 seconds.')).toBeOnTheScreen();
    await advanceTime(30_000);

    expect(screen.getByText('Your session has ended. Sign in to continue.')).toBeOnTheScreen();
    expect(queryHome()).toBeNull();
    expect(server.listRequests('/api/me').length).toBeGreaterThan(9);
    expect(server.listRequests('/api/session/extend')).toEqual([]);
  });

  test('sends no write when a poll returns another locale', async () => {
    const { server } = await renderApp();
    server.profile = { ...server.profile, locale: 'fr' };
    await advanceTime(MINUTE_MS);
    expect(server.listRequests('/api/me').filter(request => request.method)).toEqual([]);
  });

  test('extends at most once in 30 s of touches', async () => {
    const { server } = await renderApp();
    for (let touchIndex = 0; touchIndex < 13; touchIndex += 1) {
      await advanceTime(5000);
      await pressControl('Accounts', 'tab');
    }
    expect(server.listRequests('/api/session/extend')).toHaveLength(2);
  });

  test('keeps the session for 30 minutes of scrolling, and offers no extension past them', async () => {
    await renderApp();
    for (let scrollIndex = 0; scrollIndex < 7; scrollIndex += 1) {
      await advanceTime(4 * MINUTE_MS);
      fireEvent.scroll(queryHome());
    }
    await advanceTime(MINUTE_MS + 40_000);
    expect(queryHome()).toBeOnTheScreen();
    expect(screen.getByText(/^Sessions last 30 minutes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stay signed in' })).toBeNull();
    await advanceTime(25_000);
    expect(queryHome()).toBeNull();
  });

  test('restarts the idle limit on Stay signed in', async () => {
    await renderApp();
    await advanceTime(4 * MINUTE_MS + 45_000);
    await pressControl('Stay signed in');
    await advanceTime(4 * MINUTE_MS);
    expect(queryHome()).toBeOnTheScreen();
  });

  test('locks when the device clock is set back', async () => {
    await renderApp();
    jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
    await advanceTime(2000);
    expect(queryHome()).toBeNull();
  });
});
