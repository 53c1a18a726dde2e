import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { BetweenSearch } from '@/src/domain/records/between';

/** Any larger, and the question would push the trains off the screen. */
const NAME_TEXT = { variant: 'heading', maxFontSizeMultiplier: 1.4 } as const;

interface Props {
  search: BetweenSearch;
  onSwap: () => void;
  onEdit: () => void;
}

export function SearchHero({ search: { from, to, date }, onSwap, onEdit }: Props) {
  const wording = useWording();
  const { t } = wording;
  const nameOf = useStationName();
  return (
    <HeroCard style={styles.card}>
      <Column fill>
        <Text variant="caption" weight="semibold" tone="quiet">
          {`${wording.date(date)} · ${from} → ${to}`}
        </Text>
        <Row wrap style={styles.names}>
          <Text {...NAME_TEXT}>{`${nameOf(from)} →`}</Text>
          <Text {...NAME_TEXT}>{nameOf(to)}</Text>
        </Row>
      </Column>
      <IconButton icon={ArrowUpDown} variant="bare" label={t('trains_swap')} onPress={onSwap} />
      <IconButton icon={Pencil} variant="bare" label={t('trains_change')} onPress={onEdit} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.lg,
    paddingRight: space.sm,
  },
  names: { columnGap: space.xs, rowGap: 0, marginTop: 2 },
});
