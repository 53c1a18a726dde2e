import { tappedLinkStore, type PushGateway } from '@/src/device/pushGateway';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';

const hideById = new Map<string, () => void>();

/** In a browser the app runs only while its page is open, so that is where a notice goes. */
export const localPushGateway: PushGateway = {
  allow: async () => true,
  async send({ id, title, link }) {
    const label = wordingStore.getState().t('trip_open');
    const action = link ? { label, onPress: () => tappedLinkStore.setState({ link }) } : undefined;
    hideById.set(id, showToast({ message: title, action }));
  },
  schedule: () => Promise.reject(new Error('A page cannot schedule. Offer a calendar file.')),
  withdraw: async (id) => hideById.get(id)?.(),
  withdrawAll: async () => hideById.forEach((hide) => hide()),
};
