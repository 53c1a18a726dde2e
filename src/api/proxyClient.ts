import axios from 'axios';
import Constants from 'expo-constants';
import { REQUEST_TIMEOUT_MS } from './client';

export const proxyClient = axios.create({
  // Unset on the web, where the page's own origin is the proxy.
  baseURL: Constants.expoConfig?.extra?.proxyUrl,
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
});
