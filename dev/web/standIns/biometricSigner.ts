import { Buffer } from 'buffer';
import type {
  BiometricPrompt,
  BiometricResult,
  BiometricSigner,
} from '../../../src/services/platformServices';
import { device } from '../device/device';
import { showSystemPrompt } from '../system/showSystemPrompt';

const KEY_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
// Long enough for the app to render its `inactive` state.
const SCRIPTED_PROMPT_DURATION_MS = 150;

const { store } = device;

async function getPromptResult(prompt: BiometricPrompt): Promise<BiometricResult['status']> {
  const { nextBiometricResult, biometricPromptCount } = store.getState();
  store.updateState({ nextBiometricResult: null, biometricPromptCount: biometricPromptCount + 1 });
  if (nextBiometricResult) {
    await new Promise(resolve => setTimeout(resolve, SCRIPTED_PROMPT_DURATION_MS));
    return nextBiometricResult;
  }
  return showSystemPrompt({
    title: 'Biometric check',
    message: prompt.title,
    choices: [
      { label: 'Recognise me', value: 'signed' },
      { label: 'Fail the check', value: 'failed' },
    ],
    cancelChoice: { label: prompt.cancelLabel, value: 'cancelled' },
  });
}

export const biometricSigner: BiometricSigner = {
  getBiometryType: async () => store.getState().biometryType,

  async createKey() {
    const { privateKey, publicKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, [
      'sign',
    ]);
    store.updateState({ biometricKey: await crypto.subtle.exportKey('jwk', privateKey) });
    return Buffer.from(await crypto.subtle.exportKey('spki', publicKey)).toString('base64');
  },

  deleteKey: async () => store.updateState({ biometricKey: null }),

  async signPayload(payload, prompt) {
    const { biometricKey } = store.getState();
    if (!biometricKey) return { status: 'keyInvalidated' };

    store.updateState({ appState: 'inactive' });
    const status = await getPromptResult(prompt);
    store.updateState({ appState: 'active' });
    if (status === 'keyInvalidated') store.updateState({ biometricKey: null });
    if (status !== 'signed') return { status };

    const key = await crypto.subtle.importKey('jwk', biometricKey, KEY_ALGORITHM, false, ['sign']);
    const signature = await crypto.subtle.sign(
      KEY_ALGORITHM,
      key,
      new TextEncoder().encode(payload),
    );
    return { status, signature: Buffer.from(signature).toString('base64') };
  },
};
