import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { tappedLinkStore } from '@/src/device/pushGateway';

/** Opens the screen of a notice that was tapped. Draw it after the navigator. */
export function TappedNoticeOpener() {
  const linkTo = useLinkTo();
  const { link } = useStore(tappedLinkStore);
  useEffect(() => {
    if (link === null) return;
    tappedLinkStore.setState({ link: null });
    linkTo(link);
  }, [link, linkTo]);
  return null;
}
