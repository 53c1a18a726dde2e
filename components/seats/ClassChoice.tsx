import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { MAIN_CLASSES, type TrainSummary } from '@/src/domain/records/train';
import { sortClasses } from '@/src/domain/seats/grid';

interface Props {
  train: TrainSummary | undefined;
  value: string;
  onChange: (classCode: string) => void;
}

export function ClassChoice({ train, value, onChange }: Props) {
  const { t, className } = useWording();
  const classCodes = sortClasses(train?.classes ?? MAIN_CLASSES);
  const hint = classCodes.includes(value)
    ? t('seats_class_first', { name: className(value) })
    : t('seats_class_hint');
  return (
    <>
      {classCodes.length > 0 && (
        <Segmented
          label={t('seats_class')}
          options={classCodes.map((code) => ({ value: code, label: code }))}
          value={value}
          onChange={onChange}
        />
      )}
      <Text variant="caption" tone="quiet">
        {classCodes.length > 0 ? hint : t('seats_unreserved')}
      </Text>
    </>
  );
}
