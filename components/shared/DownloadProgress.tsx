import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTimetableStatus } from '@/hooks/useTimetable';
import { useWording } from '@/hooks/useWording';
import { timetableStore } from '@/src/api/timetable';
import { offlineCopyStore } from '@/src/device/downloads';

/** A download that is over sooner would only make the screen jump. */
const SHOW_AFTER_MS = 2_000;

/** What a first visit still has to fetch: the timetable, and then, if asked for, the app's copy. */
export function DownloadProgress({ withOfflineCopy }: { withOfflineCopy?: boolean }) {
  const { t } = useWording();
  const timetableFraction = useStore(timetableStore, ({ progress }) => progress);
  const copyFraction = useStore(offlineCopyStore);
  if (useTimetableStatus() === 'downloading')
    return <SlowDownload label={t('timetable_downloading')} fraction={timetableFraction} />;
  if (!withOfflineCopy || copyFraction === null) return null;
  return <SlowDownload label={t('offline_copy_downloading')} fraction={copyFraction} />;
}

function SlowDownload({ label, fraction }: { label: string; fraction: number }) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <Notice icon={Download} title={label}>
      <ProgressBar fraction={fraction} label={label} />
    </Notice>
  );
}
