import Download from 'lucide-react-native/icons/download';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsSampleWorld } from '@/hooks/useService';
import { useTimetableStatus } from '@/hooks/useTimetable';
import { useWording } from '@/hooks/useWording';
import { timetableStore } from '@/src/api/timetable';

/** Draws nothing unless the first timetable is on its way. */
export function TimetableProgress() {
  const label = useWording().t('timetable_downloading');
  const progress = useStore(timetableStore, (state) => state.progress);
  const isSampleWorld = useIsSampleWorld();
  if (useTimetableStatus() !== 'downloading' || isSampleWorld) return null;
  return (
    <Notice icon={Download} title={label}>
      <ProgressBar fraction={progress} label={label} />
    </Notice>
  );
}
