import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';

export function SampleNotice() {
  const { t } = useWording();
  return (
    <Notice
      icon={FlaskConical}
      status="info"
      title={t('sample_data')}
      detail={t('sample_data_hint')}
    />
  );
}
