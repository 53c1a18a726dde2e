import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Asset } from 'expo-asset';
import { enableScreens } from 'react-native-screens';
import { downloadInTurn, offlineCopyStore } from './downloads';
import { OFFLINE_COPY_CHANNEL } from './offlineCopyChannel';
import { listenForBrowserBack } from './browserBack';

/** The browser fetches a declared font when text first needs it. */
const declareFonts = (files: Record<string, number>) =>
  Object.entries(files).map(([family, file]) => {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' });
    document.fonts.add(face);
    return face;
  });

/** The page names the second script but leaves it idle, or it would halve the first one's speed. */
const preload = (link: HTMLLinkElement) =>
  new Promise((resolve) =>
    Object.assign(link, { onload: resolve, onerror: resolve, rel: 'preload' }),
  );

/** Gives the page what a phone has from installation: its fonts and its other screens. */
export function prepareShell() {
  // Otherwise a tab that was left stays in the page, where Tab and Find reach it.
  enableScreens();
  listenForBrowserBack();
  declareFonts({ NotoSansDevanagari_400Regular, NotoSansDevanagari_600SemiBold });
  for (const face of declareFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }))
    face.load().catch(console.warn);
  for (const link of document.querySelectorAll<HTMLLinkElement>('link[as=script]'))
    void downloadInTurn(preload, link);
}

async function installServiceWorker() {
  const { installing, active } = await navigator.serviceWorker.register('/sw.js');
  if (!installing || active) return;
  const reports = new BroadcastChannel(OFFLINE_COPY_CHANNEL);
  reports.onmessage = ({ data }) => offlineCopyStore.setState(data);
  installing.addEventListener('statechange', () => {
    reports.close();
    offlineCopyStore.setState(null);
  });
}

/** Saves the app and its maps, so that it opens with no network. */
export function saveOfflineCopy() {
  // Browsers offer service workers on https and localhost only.
  if (__DEV__ || !window.isSecureContext) return;
  downloadInTurn(installServiceWorker).catch(() => false);
  // A copy that lost its signal goes on from the file it had reached.
  window.addEventListener('online', saveOfflineCopy);
}

/** Screen readers choose their voice by it. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
