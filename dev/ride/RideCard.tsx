import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Play from 'lucide-react-native/icons/play';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useExamples } from '@/hooks/useExamples';
import { useWording } from '@/hooks/useWording';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { isRide, startRide } from './ride';

/** Apart from the app's texts, so that a release holds none of them. */
const TEXTS = {
  en: {
    start: 'Try a simulated ride',
    startHint: 'Watch the distance fall, and hear the alarm in under 20 seconds',
    riding: 'Simulated ride',
    ridingHint: 'The position is invented, and sped up',
  },
  hi: {
    start: 'नमूना सफ़र आज़माएँ',
    startHint: 'दूरी घटते देखें और 20 सेकंड के अंदर अलार्म सुनें',
    riding: 'नमूना सफ़र',
    ridingHint: 'लोकेशन काल्पनिक है और तेज़ चल रही है',
  },
};

/** Offered with sample data only, and never while a real alarm is on. */
export function RideCard() {
  const texts = new Map(Object.entries(TEXTS)).get(useWording().language) ?? TEXTS.en;
  const active = useStore(alarmsStore, selectActiveAlarm);
  const hasSampleData = useExamples().length > 0;

  if (isRide(active)) {
    return (
      <Notice icon={FlaskConical} status="info" title={texts.riding} detail={texts.ridingHint} />
    );
  }
  if (active || !hasSampleData) return null;
  return (
    <Card padding="list">
      <ListRow
        leading={<IconTile icon={Play} fill="text" />}
        title={texts.start}
        subtitle={texts.startHint}
        onPress={() => void startRide().catch(reportFailedSave)}
      />
    </Card>
  );
}
