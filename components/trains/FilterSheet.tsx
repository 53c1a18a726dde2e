import { TRAIN_TYPE_KEYS } from '@/components/shared/trainTypeKeys';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import {
  durationScale,
  filtersInUse,
  NO_FILTERS,
  OFFERED_CLASSES,
  offeredTypes,
  type TrainFilters,
} from '@/src/domain/between/filters';
import type { TrainSummary, TrainType } from '@/src/domain/records/train';
import { DurationSlider } from './DurationSlider';

interface Props {
  /** All that were found: at least one. */
  trains: readonly TrainSummary[];
  matchCount: number;
  filters: TrainFilters;
  onChange: (filters: TrainFilters) => void;
  onClose: () => void;
}

/** Each choice takes effect at once, so closing the sheet in any way loses nothing. */
export function FilterSheet({ trains, matchCount, filters, onChange, onClose }: Props) {
  const { t, className } = useWording();
  // The timetable has none.
  const knowsClasses = useHasProvider();
  const { types, classCode } = filters;
  const change = (part: Partial<TrainFilters>) => onChange({ ...filters, ...part });
  const toggle = (type: TrainType) =>
    change({
      types: types.includes(type) ? types.filter((each) => each !== type) : [...types, type],
    });

  return (
    <Sheet
      visible
      title={t('trains_filters')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            fill
            size="large"
            variant="secondary"
            label={t('trains_filters_clear')}
            disabled={filtersInUse(filters) === 0}
            onPress={() => onChange(NO_FILTERS)}
          />
          <Button
            fill
            size="large"
            label={t('trains_filters_show', { trains: t('trains_count', { count: matchCount }) })}
            onPress={onClose}
          />
        </Row>
      }
    >
      <SectionTitle>{t('trains_filter_type')}</SectionTitle>
      <Row wrap>
        {offeredTypes(trains, filters).map((type) => (
          <Chip
            key={type}
            label={t(TRAIN_TYPE_KEYS[type])}
            selected={types.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </Row>
      {knowsClasses && (
        <>
          <Row wrap justify="space-between" align="baseline">
            <SectionTitle>{t('trains_filter_class')}</SectionTitle>
            <Text variant="label">{classCode ? className(classCode) : t('trains_class_any')}</Text>
          </Row>
          <Row wrap>
            {OFFERED_CLASSES.map((code) => (
              <Chip
                key={code}
                label={code}
                selected={code === classCode}
                onPress={() => change({ classCode: code === classCode ? null : code })}
              />
            ))}
          </Row>
        </>
      )}
      <DurationSlider
        scale={durationScale(trains, filters)}
        limitMin={filters.maxDurationMin}
        onChange={(maxDurationMin) => change({ maxDurationMin })}
      />
    </Sheet>
  );
}
