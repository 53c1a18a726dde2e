import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useStyles } from '@/hooks/useStyles';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Schedule } from '@/src/domain/records/schedule';
import { disruptionOf } from '@/src/domain/run/disruption';
import { journeyStops, type Ends } from '@/src/domain/run/journey';
import { runsToCome } from '@/src/domain/run/nearbyRuns';
import { isOnItsWay, isSeenNow } from '@/src/domain/run/progress';
import { runStatus, type RunStatus } from '@/src/domain/run/status';
import { callWords } from '@/src/wording/runWording';
import { DelayBadge } from './DelayBadge';
import { DisruptionBadge } from './DisruptionBadge';

/** A ticket gives the timetable's times, so those are the ones that people know. */
const basis = 'timetable';

interface Props {
  schedule: Schedule;
  ends: Ends;
  /** A run that one of these shows to be over is left out, unless it is the chosen one. */
  reports?: readonly RunStatus[];
  /** A start date. */
  value: string | null;
  onChange: (startDate: string) => void;
}

/** People know when the train is at their own stations better than when it set out. */
export function RunList({ schedule, ends, reports, value, onChange }: Props) {
  const styles = useStyles(makeStyles);
  const context = useWordingContext();
  const { t, date } = context.wording;
  const findListed = useDisruptions();
  const { train, stops } = schedule;
  const found = journeyStops(stops, ends) ?? journeyStops(stops, {});
  if (!found) return null;

  const origin = context.stationName(train.fromCode, train.fromName);
  const known = { ...ends, reports, chosenDate: value };

  return (
    <Column role="radiogroup" aria-label={t('run_choose')} gap="xs">
      {runsToCome(schedule, known, context.nowMs).map(({ startDate, times, status: report }) => {
        const listed = findListed({ trainNumber: train.number, startDate });
        const status = runStatus({ startDate, schedule, report, listed }, context.nowMs);
        const { departsAtMs, arrivesAtMs } = times;
        const leaves = callWords(found.from, { atMs: departsAtMs, basis }, true, context);
        const reaches = callWords(found.to, { atMs: arrivesAtMs, basis }, false, context);
        const [title, subtitle] =
          ends.fromCode && !ends.toCode ? [leaves, reaches] : [reaches, leaves];
        return (
          <Tappable
            key={startDate}
            testID={`run-${startDate}`}
            role="radio"
            aria-checked={startDate === value}
            onPress={() => onChange(startDate)}
            style={[styles.row, startDate === value && styles.chosen]}
          >
            <Column fill align="flex-start">
              <Text variant="label">{title}</Text>
              <Text variant="caption" tone="quiet">
                {subtitle}
              </Text>
              {found.from !== stops[0] && (
                <Text variant="caption" tone="quiet">
                  {t('run_starts_on', { station: origin, date: date(startDate) })}
                </Text>
              )}
              {status && isOnItsWay(status) && isSeenNow(status, context.nowMs) && (
                <DelayBadge delayMin={status.delayMin} />
              )}
              <DisruptionBadge disruption={disruptionOf(status)} ends={ends} />
            </Column>
            {startDate === value && <Icon glyph={CircleCheck} tone="good" />}
          </Tappable>
        );
      })}
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
    },
    chosen: { backgroundColor: palette.well },
  });
