import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { TRAIN_ORDERS, type TrainOrder } from '@/src/domain/between/trainList';

interface Props {
  order: TrainOrder;
  filterCount: number;
  onOrder: (order: TrainOrder) => void;
  onFilter: () => void;
}

export function ListControls({ order, filterCount, onOrder, onFilter }: Props) {
  const { t } = useWording();
  return (
    <>
      <View style={styles.order}>
        <Segmented
          label={t('trains_sort')}
          options={TRAIN_ORDERS.map((value) => ({ value, label: t(`trains_sort_${value}`) }))}
          value={order}
          onChange={onOrder}
        />
      </View>
      <Button
        fill
        icon={SlidersHorizontal}
        variant={filterCount > 0 ? 'accent' : 'secondary'}
        label={t(filterCount > 0 ? 'trains_filters_in_use' : 'trains_filters', {
          count: filterCount,
        })}
        onPress={onFilter}
        style={styles.filter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  order: { flexGrow: 3, flexShrink: 1 },
  filter: { paddingHorizontal: space.xs },
});
