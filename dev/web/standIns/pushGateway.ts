import type { PushGateway } from '../../../src/services/platformServices';
import { device } from '../device/device';

const { store } = device;

export const pushGateway: PushGateway = {
  async register() {
    const pushToken = store.getState().pushToken ?? crypto.randomUUID();
    store.updateState({ pushToken });
    return pushToken;
  },

  onMessage: device.pushMessages.subscribe,

  onOpen(listener) {
    const deliverPendingTap = (): void => {
      const { pendingTap } = store.getState();
      if (!pendingTap) return;
      store.updateState({ pendingTap: null });
      listener(pendingTap);
    };
    deliverPendingTap();
    return store.subscribe(deliverPendingTap);
  },
};
