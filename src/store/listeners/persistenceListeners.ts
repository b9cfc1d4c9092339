import { saveCredential, savePreferences } from '../../services/storedSettings';
import type { RootState, StartListening, StoreServices } from '../types';

/** Mirrors the persistent parts of the state to the Keychain and AsyncStorage. */
export function addPersistenceListeners(startListening: StartListening): void {
  function saveOnChange<Value>(
    selectValue: (state: RootState) => Value,
    saveValue: (services: StoreServices, value: Value) => Promise<void>,
  ): void {
    startListening({
      // While starting, the state is being filled from the same stores.
      predicate: (_action, state, previousState) =>
        state.session.phase !== 'starting' && selectValue(state) !== selectValue(previousState),
      effect: (_action, { extra, getState }) => saveValue(extra, selectValue(getState())),
    });
  }

  saveOnChange(state => state.preferences, savePreferences);
  saveOnChange(
    state => state.cache,
    ({ offlineCache }, entries) => offlineCache.saveEntries(entries),
  );
  saveOnChange(
    state => state.session.enrolment,
    (services, enrolment) =>
      saveCredential(services, 'enrolment', enrolment && JSON.stringify(enrolment)),
  );
  saveOnChange(
    ({ session }) => (session.phase === 'enrolling' ? null : session.idToken),
    (services, idToken) => saveCredential(services, 'session', idToken),
  );
}
