import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/spacing';
import type { OpenJourney } from '@/hooks/useJourney';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Ends } from '@/src/domain/run/journey';
import { usualStartDates } from '@/src/domain/run/nearbyRuns';
import { stateKey } from '@/src/wording/runWording';
import { JourneySheet } from './JourneySheet';
import { StartDates } from './StartDates';

/** It sits above the answer, which large text must not push out of view. */
const CAPTION = { variant: 'caption', maxFontSizeMultiplier: 1.3 } as const;

/** Which day's train, by its start date or by the traveller's own stations. */
export function RunChooser({ journey }: { journey: OpenJourney }) {
  const { schedule, startDate, choices, nowMs } = journey;
  const { t } = useWording();
  const stationName = useStationName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dates = choices?.map((choice) => ({
    startDate: choice.startDate,
    stateKey: stateKey({
      ...choice,
      runs: choice.runs && !(choice.startDate === startDate && journey.doesNotRun),
    }),
  }));
  const bareDates = [...new Set([...usualStartDates(nowMs), startDate])].sort();

  return (
    <>
      <Column>
        <Row style={styles.caption}>
          <Text {...CAPTION} tone="quiet" style={styles.fill}>
            {schedule
              ? t('run_start_date_at', {
                  station: stationName(schedule.train.fromCode, schedule.train.fromName),
                })
              : t('run_start_date')}
          </Text>
          {schedule && (
            <Tappable onPress={() => setIsSheetOpen(true)} style={styles.link}>
              <Text {...CAPTION} weight="semibold">
                {t('run_my_stations')}
              </Text>
              <Icon glyph={ChevronRight} size={16} />
            </Tappable>
          )}
        </Row>
        <StartDates
          dates={dates ?? bareDates.map((date) => ({ startDate: date }))}
          value={journey.isDeciding ? null : startDate}
          nowMs={nowMs}
          onChange={journey.chooseDate}
          maxFontSizeMultiplier={CAPTION.maxFontSizeMultiplier}
        />
      </Column>
      <RefusedStations {...journey.refused} />
      {schedule && isSheetOpen && (
        <JourneySheet journey={journey} schedule={schedule} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function RefusedStations({ fromCode, toCode }: Ends) {
  const { t } = useWording();
  const stationName = useStationName();
  if (!fromCode && !toCode) return null;
  const [from = '', to = ''] = [fromCode, toCode].map((code) => (code ? stationName(code) : ''));
  const key = from && to ? 'run_refused_journey' : from ? 'run_refused_from' : 'run_refused_to';
  return <Notice icon={MapPinOff} status="warning" title={t(key, { from, to })} />;
}

const styles = StyleSheet.create({
  caption: { minHeight: size.touch, paddingLeft: space.xs },
  fill: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
