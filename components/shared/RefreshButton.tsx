import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '@/components/ui/IconButton';
import type { RailResult } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';

export function RefreshButton({
  result,
}: {
  result: Pick<RailResult<unknown>, 'isRefreshing' | 'refresh'>;
}) {
  return (
    <IconButton
      icon={RefreshCw}
      label={useWording().t('refresh')}
      loading={result.isRefreshing}
      onPress={result.refresh}
    />
  );
}
