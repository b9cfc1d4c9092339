import { sendRequest } from './sendRequest';

/** Returns the ID token that the Auth emulator at `authUrl` issues for `customToken`. */
export async function exchangeCustomToken(authUrl: string, customToken: string): Promise<string> {
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  const body = { token: customToken, returnSecureToken: true };
  return (await sendRequest<{ idToken: string }>('POST', url, body)).idToken;
}
