/** Throws when a variable is unset, so that no test can reach a real project. */
export function getEmulatorSettings() {
  const getVariable = (name: string) => {
    const value = process.env[name];
    if (!value) throw new Error(`${name} is unset: run the server tests through npm test`);
    return value;
  };
  return {
    firestoreHost: getVariable('FIRESTORE_EMULATOR_HOST'),
    authHost: getVariable('FIREBASE_AUTH_EMULATOR_HOST'),
    authProjectId: getVariable('GCLOUD_PROJECT'),
  };
}

/** Does what signInWithCustomToken does in the app, and returns the ID token. */
export async function exchangeCustomToken(customToken: string): Promise<string> {
  const { authHost } = getEmulatorSettings();
  const response = await fetch(
    `http://${authHost}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`signInWithCustomToken failed: ${await response.text()}`);
  return ((await response.json()) as { idToken: string }).idToken;
}
