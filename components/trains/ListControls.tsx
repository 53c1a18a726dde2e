import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { TRAIN_ORDERS, type TrainOrder } from '@/src/domain/between/trainList';

interface Props {
  order: TrainOrder;
  filterCount: number;
  onOrder: (order: TrainOrder) => void;
  onFilter: () => void;
  /** Left out where there are no seats to compare. */
  onCompareSeats?: () => void;
}

export function ListControls({ order, filterCount, onOrder, onFilter, onCompareSeats }: Props) {
  const { t } = useWording();
  const isFiltered = filterCount > 0;
  const filter = {
    icon: SlidersHorizontal,
    label: t(isFiltered ? 'trains_filters_in_use' : 'trains_filters', { count: filterCount }),
    onPress: onFilter,
    style: styles.button,
  };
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
      {onCompareSeats ? (
        <>
          <IconButton {...filter} variant={isFiltered ? 'filled' : 'outlined'} />
          <Button
            fill
            variant="accent"
            label={t('trains_seats')}
            onPress={onCompareSeats}
            style={styles.button}
          />
        </>
      ) : (
        <Button {...filter} fill variant={isFiltered ? 'accent' : 'secondary'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  order: { flexGrow: 2, flexShrink: 1 },
  button: { paddingHorizontal: space.xs, borderRadius: radius.lg },
});
