import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AnswerList } from '@/components/shared/AnswerList';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { earlierDepartures, type Departure } from '@/src/domain/between/departures';
import type { PlannedJourney } from '@/src/domain/planner/journey';
import { JourneySheet } from './JourneySheet';
import { OtherWays, type DayProps } from './OtherWays';
import { TrainCard } from './TrainCard';
import type { OpenTrain } from './trainLinks';
import { TrainSheet } from './TrainSheet';
import { UnknownClassesNotice } from './UnknownClassesNotice';
import { usePresent } from './usePresent';

interface Props extends DayProps {
  onClearFilters: () => void;
  onOpenTrain: OpenTrain;
}

/** A day's direct trains from the present on, and then the other ways to go. */
export function DayList({ onClearFilters, onOpenTrain, ...props }: Props) {
  const { search, day, filters, nowMs } = props;
  const { result, trains, departures, isCheckingClasses } = day;
  const { t } = useWording();
  const presentMs = usePresent(nowMs);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [train, setTrain] = useState<Departure | null>(null);
  const [journey, setJourney] = useState<PlannedJourney | null>(null);
  const folded = earlierDepartures(showsEarlier ? [] : departures, presentMs);
  const otherWays = <OtherWays {...props} presentMs={presentMs} onOpen={setJourney} />;

  // A station that the timetable lacks can still have neighbours that it knows.
  if (!result.data && result.error?.kind === 'notFound') {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.notFound}>
        <NoAnswer result={result} />
        {otherWays}
      </ScrollView>
    );
  }

  return (
    <>
      <AnswerList
        result={result}
        rows={[...day.lateFromYesterday, ...departures.filter((each) => !folded.has(each))]}
        keyOf={({ train: { number, startDate } }) => `${number} ${startDate}`}
        renderRow={(departure) => (
          <TrainCard
            departure={departure}
            from={search.from}
            to={search.to}
            nowMs={nowMs}
            showsClasses={filters.classCode !== null}
            onPress={setTrain}
            onOpenTrain={onOpenTrain}
          />
        )}
        header={
          <>
            {filters.classCode !== null && (
              <UnknownClassesNotice
                trains={departures.map((each) => each.train)}
                classCode={filters.classCode}
                isChecking={isCheckingClasses}
              />
            )}
            {folded.size > 0 && (
              <Tappable onPress={() => setShowsEarlier(true)} style={styles.earlier}>
                <Icon glyph={ChevronsUp} size={16} tone="quiet" />
                <Text variant="caption" weight="semibold" tone="quiet">
                  {t('trains_earlier', { count: folded.size })}
                </Text>
              </Tappable>
            )}
          </>
        }
        footer={otherWays}
        whenEmpty={
          trains.length > 0 ? (
            <EmptyState icon={SlidersHorizontal} title={t('trains_none_match')}>
              <Button label={t('trains_filters_clear')} onPress={onClearFilters} />
            </EmptyState>
          ) : (
            otherWays
          )
        }
      />
      {train && (
        <TrainSheet departure={train} onOpenTrain={onOpenTrain} onClose={() => setTrain(null)} />
      )}
      {journey && (
        <JourneySheet
          journey={journey}
          onOpenTrain={onOpenTrain}
          onClose={() => setJourney(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notFound: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xxl },
  earlier: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    // Its touch area takes in the gaps around it.
    marginVertical: -space.md,
  },
});
