import SearchX from 'lucide-react-native/icons/search-x';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Suggestions } from '@/hooks/suggestions';

const LOADING_ROWS = [48, 48, 48];

interface Props {
  suggestions: Suggestions;
  onPick: (id: string) => void;
  /** On a page. A sheet is a surface already. */
  inCard?: boolean;
}

export function SuggestionList({ suggestions: { sections, whenEmpty }, onPick, inCard }: Props) {
  const filled = sections.filter(({ choices }) => choices.length > 0);
  if (filled.length === 0) {
    if (whenEmpty === 'loading') return <Skeleton heights={LOADING_ROWS} />;
    return whenEmpty && <EmptyState icon={SearchX} {...whenEmpty} />;
  }
  return filled.map(({ title = '', choices }) => {
    const rows = choices.map((choice) => (
      <ListRow
        key={choice.id}
        testID="suggestion"
        title={choice.title}
        subtitle={choice.note}
        trailing={choice.badge !== null && <Badge label={choice.badge ?? choice.id} />}
        onPress={() => onPick(choice.id)}
      />
    ));
    return (
      <Column key={title} gap="sm">
        {title ? <SectionTitle>{title}</SectionTitle> : null}
        {inCard ? <Card padding="list">{rows}</Card> : <Column>{rows}</Column>}
      </Column>
    );
  });
}
