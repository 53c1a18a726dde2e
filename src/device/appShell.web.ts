import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { loadAsync } from 'expo-font';

/** Gives the page what a phone has from installation: its fonts, and a copy that opens offline. */
export function prepareShell() {
  loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_600SemiBold,
  }).catch(console.warn);
  // Browsers offer service workers on https and localhost only.
  if (!__DEV__ && window.isSecureContext)
    navigator.serviceWorker.register('/sw.js').catch(console.warn);
}

/** Screen readers choose their voice by it. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
