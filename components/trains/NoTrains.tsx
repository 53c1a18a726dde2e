import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWording } from '@/hooks/useWording';
import type { BetweenSearch } from '@/src/domain/records/between';
import { findStation } from '@/src/stores/stations';

/** The provider gives a mistyped code no error, only an empty list. */
export function NoTrains({ search, onEdit }: { search: BetweenSearch; onEdit: () => void }) {
  const { t } = useWording();
  const unlisted = [search.from, search.to].find((code) => findStation(code) === null);
  return (
    <EmptyState
      icon={SearchX}
      title={t(unlisted ? 'not_found' : 'trains_none')}
      hint={unlisted ? t('trains_code_unlisted', { code: unlisted }) : t('trains_none_hint')}
    >
      <Button label={t('trains_change')} onPress={onEdit} />
    </EmptyState>
  );
}
