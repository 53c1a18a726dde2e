import { Segmented } from '@/components/ui/Segmented';
import { useWording } from '@/hooks/useWording';
import { quotaName } from './seatWording';

const QUOTAS = ['GN', 'TQ'] as const;

export function QuotaSwitch(props: { value: string; onChange: (quota: string) => void }) {
  const wording = useWording();
  return (
    <Segmented
      {...props}
      label={wording.t('seats_quota')}
      options={QUOTAS.map((value) => ({ value, label: quotaName(wording, value) }))}
    />
  );
}
