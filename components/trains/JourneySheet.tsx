import { useIsFocused } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { DisruptionNotice } from '@/components/shared/DisruptionNotice';
import { PinJourneyButton } from '@/components/shared/PinJourneyButton';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useTimetable } from '@/hooks/useTimetable';
import { useWording } from '@/hooks/useWording';
import { timetableProvenance } from '@/src/api/timetable';
import { disruptionOfTrain } from '@/src/domain/between/departures';
import { plannedLegs } from '@/src/domain/between/links';
import type { PlannedJourney } from '@/src/domain/planner/journey';
import { istDate } from '@/src/domain/time';
import { ChangeOfTrains } from './ChangeOfTrains';
import { LegTimeline } from './LegTimeline';
import { TRAIN_SCREENS, type OpenTrain } from './trainLinks';

interface Props {
  journey: PlannedJourney;
  onOpenTrain: OpenTrain;
  onClose: () => void;
}

/** It gives way while one of its legs is open, and Back finds it again for the next. */
export function JourneySheet({ journey, onOpenTrain, onClose }: Props) {
  const { t, time, date, duration, km, runDays } = useWording();
  const timetable = useTimetable();
  const findDisruption = useDisruptions();
  const { legs, changes, arrivesMs, durationMin } = journey;
  const hasOlderTimes = legs.some(({ train }) => train.isOlder);

  return (
    <Sheet
      visible={useIsFocused()}
      title={`${t('journeys_changes', { count: changes.length })} · ${duration(durationMin)}`}
      subtitle={t('journeys_arrives', { date: date(istDate(arrivesMs)), time: time(arrivesMs) })}
      footer={<PinJourneyButton legs={plannedLegs(legs)} />}
      onClose={onClose}
    >
      <Notice icon={Ticket} title={t('journeys_own_tickets')} detail={t('journeys_no_waiting')} />
      {legs.map((leg, index) => {
        const { train } = leg;
        const change = changes[index - 1];
        return (
          <Fragment key={index}>
            {change && <ChangeOfTrains change={change} next={leg} />}
            <LegTimeline leg={leg}>
              <Column>
                <Text variant="label">{`${train.number} · ${train.name}`}</Text>
                <Text variant="caption" tone="quiet">
                  {[duration(train.durationMin), km(train.distanceKm), runDays(train.runDays)].join(
                    ' · ',
                  )}
                </Text>
              </Column>
              <DisruptionNotice
                disruption={disruptionOfTrain(train, findDisruption)}
                ends={train}
              />
              <Row wrap gap="xs">
                {TRAIN_SCREENS.map(({ screen, titleKey }) => (
                  <Button
                    key={screen}
                    fill
                    variant="secondary"
                    label={t(titleKey)}
                    aria-label={`${t(titleKey)}, ${train.number}`}
                    onPress={() => onOpenTrain(screen, leg)}
                    style={styles.link}
                  />
                ))}
              </Row>
            </LegTimeline>
          </Fragment>
        );
      })}
      {timetable && (
        <TimetableNotice timetable={timetableProvenance(timetable, hasOlderTimes).timetable} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: space.sm } });
