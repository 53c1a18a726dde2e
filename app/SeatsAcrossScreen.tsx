import SearchX from 'lucide-react-native/icons/search-x';
import { NoSeatService } from '@/components/seats/NoSeatService';
import { SeatComparison } from '@/components/seats/SeatComparison';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useHasProvider } from '@/hooks/useService';
import { useTravelDate } from '@/hooks/useTravelDate';
import { useWording } from '@/hooks/useWording';
import { seatComparisonInput } from '@/src/domain/seats/comparison';
import { istDate } from '@/src/domain/time';
import type { ScreenProps } from './routes';

export function SeatsAcrossScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'SeatsAcross'>) {
  const { t } = useWording();
  const nowMs = useNow();
  const today = istDate(nowMs);
  const linked = seatComparisonInput.safeParse({ date: today, ...params }).data;
  const date = useTravelDate(linked?.date ?? today, today);

  if (!useHasProvider()) return <NoSeatService onBack={navigation.goBack} />;
  if (!linked) {
    return (
      <Screen title={t('title_seats')} onBack={navigation.goBack}>
        <EmptyState icon={SearchX} title={t('bad_input')} hint={t('seats_across_bad_link')}>
          <Button
            label={t('title_trains')}
            onPress={() =>
              navigation.replace('Trains', { from: params.from, to: params.to, date: params.date })
            }
          />
        </EmptyState>
      </Screen>
    );
  }
  const { quota, class: classCode } = linked;
  return (
    <SeatComparison
      search={{ ...linked, date }}
      nowMs={nowMs}
      onChange={navigation.setParams}
      onOpenTrain={({ number, fromCode, toCode }) =>
        navigation.navigate('Seats', {
          train: number,
          from: fromCode,
          to: toCode,
          date,
          quota,
          class: classCode,
        })
      }
      onBack={navigation.goBack}
    />
  );
}
