import type { PushGateway } from '@/src/device/pushGateway';
import { showToast } from '@/src/stores/toast';

const hideById = new Map<string, () => void>();

/** In a browser the app runs only while its page is open, so that is where a notice goes. */
export const localPushGateway: PushGateway = {
  async send({ id, title }) {
    hideById.set(id, showToast({ message: title }));
  },
  async withdraw(id) {
    hideById.get(id)?.();
  },
};
