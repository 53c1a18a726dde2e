import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/hooks/useWording';
import { OFFERED_CLASSES } from '@/src/domain/between/filters';

interface Props {
  trainCount: number;
  onPick: (classCode: string) => void;
  onClose: () => void;
}

/** Asks in which class to compare the listed trains' seats. */
export function ClassSheet({ trainCount, onPick, onClose }: Props) {
  const { t, className } = useWording();
  return (
    <Sheet
      visible
      title={t('trains_seats_class')}
      subtitle={t('trains_seats_hint', { count: trainCount })}
      onClose={onClose}
    >
      <Column>
        {OFFERED_CLASSES.map((code) => (
          <ListRow
            key={code}
            title={className(code)}
            trailing={<Badge label={code} />}
            onPress={() => onPick(code)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
