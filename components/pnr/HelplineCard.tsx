import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { HELPLINE_URL } from '@/constants/links';
import { useWording } from '@/hooks/useWording';
import type { Standing } from '@/src/domain/trip/standing';
import { showToast } from '@/src/stores/toast';

export function HelplineCard({ standing: { stage, setback } }: { standing: Standing }) {
  const { t } = useWording();
  if (setback || (stage !== 'underWay' && stage !== 'overdue')) return null;
  const call = () =>
    Linking.openURL(HELPLINE_URL).catch(() => showToast({ message: t('trip_helpline_failed') }));
  return (
    <Card padding="list">
      <ListRow
        icon={Phone}
        title={t('trip_helpline')}
        subtitle={t('trip_helpline_hint')}
        onPress={call}
      />
    </Card>
  );
}
