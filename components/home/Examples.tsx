import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWording } from '@/hooks/useWording';
import type { Example, Search } from '@/src/domain/records/search';
import { dotted } from '@/src/wording/ticketWording';
import { SEARCH_SCREENS } from './searchScreens';

interface Props {
  examples: Example[];
  onOpen: (search: Search) => void;
}

/** One example for each screen. The screens offer the rest themselves. */
export function Examples({ examples, onOpen }: Props) {
  const { t, language } = useWording();
  if (examples.length === 0) return null;
  const firsts = examples.filter(
    (each) => each === examples.find(({ kind }) => kind === each.kind),
  );
  return (
    <>
      <SectionTitle>{t('sample_examples')}</SectionTitle>
      <Card padding="list">
        {firsts.map(({ kind, params, label }) => (
          <ListRow
            key={kind}
            icon={SEARCH_SCREENS[kind].icon}
            title={label[language] ?? label.en}
            subtitle={dotted(t(SEARCH_SCREENS[kind].titleKey), params.pnr ?? params.train)}
            onPress={() => onOpen({ kind, params })}
          />
        ))}
      </Card>
    </>
  );
}
