import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { StyleSheet } from 'react-native';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useNow } from '@/hooks/useNow';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { TimedTrain } from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import { istDate, wholeMinute } from '@/src/domain/time';
import { pinCommute } from '@/src/stores/commutes';
import { DepartureNews } from './DepartureNews';
import { OtherStations } from './OtherStations';
import { useNextTrains } from './useNextTrains';

interface Props {
  commute: StationPair;
  onOpenList: () => void;
  onOpenLive: (timed: TimedTrain) => void;
}

/** A pinned pair of stations on Home, with its next trains. */
export function CommuteCard({ commute, onOpenList, onOpenLive }: Props) {
  const styles = useStyles(makeStyles);
  const { t, time } = useWording();
  const nameOf = useStationName();
  const nowMs = wholeMinute(useNow());
  const { from, to } = commute;
  const { next, whyNone, timetable } = useNextTrains(commute, nowMs);

  return (
    <Card testID="commute" padding="list">
      <ListRow
        title={`${nameOf(from)} → ${nameOf(to)}`}
        subtitle={t(next.length > 0 ? 'commute_next' : whyNone)}
        onPress={onOpenList}
        action={
          <IconButton
            icon={ArrowUpDown}
            label={t('commute_way_back')}
            onPress={() => void pinCommute({ from: to, to: from }).catch(reportFailedSave)}
          />
        }
      />
      {next.map((departure) => {
        const { train, departsMs, expectedMs, state } = departure;
        const leavesMs = expectedMs ?? departsMs;
        return (
          <Tappable
            key={`${train.number} ${departsMs}`}
            testID="commute-train"
            onPress={() => onOpenLive(departure)}
            style={styles.train}
          >
            <Column style={styles.when}>
              <Text
                variant="heading"
                weight="bold"
                tabular
                style={state === 'cancelled' && styles.struck}
              >
                {time(leavesMs)}
              </Text>
              {istDate(leavesMs) > istDate(nowMs) && (
                <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.5}>
                  {t('tomorrow')}
                </Text>
              )}
            </Column>
            <Column fill>
              <Text
                variant="caption"
                tone="quiet"
                numberOfLines={1}
              >{`${train.number} · ${train.name}`}</Text>
              <OtherStations trains={[train]} asked={commute} />
              <DepartureNews departure={departure} nowMs={nowMs} beside="expected" />
            </Column>
          </Tappable>
        );
      })}
      {timetable && (
        <Column style={styles.source}>
          <TimetableNotice timetable={timetable} />
        </Column>
      )}
    </Card>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    train: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderTopColor: palette.line,
    },
    when: { minWidth: 58 },
    struck: { textDecorationLine: 'line-through' },
    source: { paddingBottom: space.sm },
  });
