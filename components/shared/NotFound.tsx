import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNotFoundHint } from '@/hooks/useNotFoundHint';
import { useCanLeaveSampleWorld } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { enterWorld } from '@/src/api/world';

/** Names the source that lacks the answer. `hint` is for when that source is the real provider. */
export function NotFound({ hint }: { hint?: string }) {
  const { t } = useWording();
  const canLeave = useCanLeaveSampleWorld();
  return (
    <EmptyState
      icon={SearchX}
      title={t('not_found')}
      hint={useNotFoundHint() ?? hint ?? t('provider_lacks')}
    >
      {canLeave && <Button label={t('sample_leave')} onPress={() => void enterWorld('real')} />}
    </EmptyState>
  );
}
