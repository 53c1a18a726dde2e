import axios from 'axios';
import Constants from 'expo-constants';
import { MINUTE_MS } from '@/src/domain/time';
import { REQUEST_TIMEOUT_MS, type RailClient } from './client';
import { serviceStore } from './service';
import { loadWorld, refreshService } from './world';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

const http = axios.create({
  // Unset on the web, where the page's own origin is the proxy.
  baseURL: Constants.expoConfig?.extra?.proxyUrl,
  timeout: REQUEST_TIMEOUT_MS,
});

export const proxyClient: RailClient = {
  async request(request) {
    await loadWorld();
    const { mode, world } = serviceStore.getState();
    const sample = mode === 'timetable' && world === 'sample' ? '1' : undefined;
    const params = { ...request.params, sample };
    const response = await http.request({ ...request, params, validateStatus: null });
    const isRailData = response.data?.fetchedAt !== undefined;
    if (isRailData && Boolean(response.data.sample) !== (world === 'sample')) {
      await refreshService();
      throw new Error('The proxy has restarted, and this reply is of the other world.');
    }
    return response;
  },
};

export async function downloadFile(url: string, onProgress: (loadedBytes: number) => void) {
  const { data } = await http.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  return new Uint8Array(data);
}
