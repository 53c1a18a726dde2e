import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Asset } from 'expo-asset';
import { enableScreens } from 'react-native-screens';
import { listenForBrowserBack } from './browserBack';

/** The browser fetches a declared font when text first needs it. */
const declareFonts = (files: Record<string, number>) =>
  Object.entries(files).map(([family, file]) => {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
    document.fonts.add(face);
    return face;
  });

/** Gives the page what a phone has from installation: its fonts, and a copy that opens offline. */
export function prepareShell() {
  // Otherwise a tab that was left stays in the page, where Tab and Find reach it.
  enableScreens();
  listenForBrowserBack();
  declareFonts({ NotoSansDevanagari_400Regular, NotoSansDevanagari_600SemiBold });
  for (const face of declareFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }))
    face.load().catch(console.warn);
  // Browsers offer service workers on https and localhost only.
  if (!__DEV__ && window.isSecureContext)
    navigator.serviceWorker.register('/sw.js').catch(console.warn);
}

/** Screen readers choose their voice by it. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
