import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { RunChooser } from '@/components/shared/RunChooser';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { isShown, useLiveRun } from '@/hooks/useLiveRun';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useStationName } from '@/hooks/useStationName';
import { useTextSharing } from '@/hooks/useTextSharing';
import { useWording } from '@/hooks/useWording';
import type { LiveStop } from '@/src/domain/records/live';
import { byCall } from '@/src/domain/run/calls';
import { journeyParams, journeyStops } from '@/src/domain/run/journey';
import type { JourneyLink, JourneyParams } from '@/src/domain/run/link';
import { isStillToCall } from '@/src/domain/run/progress';
import { isOver } from '@/src/domain/run/state';
import { alarmParams } from '@/src/domain/trip/alarms';
import { MapPanel } from './MapPanel';
import { NoRun } from './NoRun';
import { RideNotice } from './RideNotice';
import { RunFooter } from './RunFooter';
import { RunSummary } from './RunSummary';
import { routeLine } from './runWords';
import { shareText } from './shareText';
import { StopSheet } from './StopSheet';
import { Timeline } from './Timeline';

const FILL_HEIGHT = { contentContainerStyle: { flexGrow: 1 } };

interface Props {
  link: JourneyLink;
  /** The address that opens this screen with the given parameters. */
  urlOf: (params: JourneyParams) => string;
  onChange: (params: JourneyParams) => void;
  onSetAlarm: (params: JourneyParams & { station?: string }) => void;
  onOpenAlarm: () => void;
  onOpenSchedule: (params: JourneyParams) => void;
  onSearch: () => void;
  onBack: () => void;
}

export function RunView({ link, urlOf, ...go }: Props) {
  const wording = useWording();
  const { t } = wording;
  const stationName = useStationName();
  const { share } = useTextSharing();
  const run = useLiveRun(link, go.onChange);
  const [showsMap, setShowsMap] = useState(false);
  const [openCall, setOpenCall] = useState<string | null>(null);
  const { trainNumber, status, result, ends } = run;
  const train = run.schedule?.train;
  const params = journeyParams({ ...run, ...ends });
  const words = { wording, stationName, nowMs: run.nowMs };
  useRememberSearch(status && { kind: 'live', params }, status?.trainName);
  // The first name stays: the provider's can take more lines or fewer, which would move the screen.
  const [trainName, setTrainName] = useState<string>();
  const givenName = status?.trainName ?? train?.name;
  if (givenName && !trainName) setTrainName(givenName);

  const canBeRidden = run.stage ? !isOver(run.stage) : train && result.error?.kind !== 'doesNotRun';
  const isToCome = (stop?: LiveStop) =>
    Boolean(canBeRidden && status && stop && isStillToCall(status, stop));

  /** A stop that this run will not call at again gets an alarm with no train. */
  function setAlarm(stop?: LiveStop) {
    const station = stop?.stationCode;
    const isAfterBoarding = journeyStops(run.stops, { ...ends, toCode: station }) !== null;
    const journey = { ...run, fromCode: isAfterBoarding ? ends.fromCode : null };
    setOpenCall(null);
    if (stop && !isToCome(stop)) go.onSetAlarm({ station });
    else if (run.trip && station === ends.toCode)
      go.onSetAlarm(alarmParams(run.trip, run.startDate));
    else go.onSetAlarm({ ...(station && { station }), ...journeyParams(journey) });
  }

  const frame = {
    title: trainName ?? t('title_live'),
    subtitle: train ? routeLine(train, words) : trainNumber,
    onBack: go.onBack,
    pullToRefresh: result,
    footer: (run.onBoard.ride || canBeRidden) && (
      <RunFooter
        run={run}
        onOpenAlarm={go.onOpenAlarm}
        onSetAlarm={() => setAlarm(isToCome(run.own?.to) ? run.own?.to : undefined)}
      />
    ),
  };
  const searchAgain = (
    <Button
      variant="secondary"
      icon={Search}
      label={t('live_another_train')}
      onPress={go.onSearch}
    />
  );

  if (!isShown(run)) {
    return (
      <Screen {...frame}>
        {(train || run.route.error?.kind !== 'notFound') && <RunChooser journey={run} />}
        <RideNotice run={run} />
        <NoRun run={run} />
        {result.error && searchAgain}
      </Screen>
    );
  }

  const openStop = openCall === null ? undefined : byCall(run.status.stops).get(openCall);
  const mapToggle = (
    <IconButton
      icon={showsMap ? List : MapIcon}
      label={t(showsMap ? 'live_timeline' : 'live_map')}
      onPress={() => setShowsMap(!showsMap)}
    />
  );

  return (
    <Screen {...frame} actions={mapToggle} scroll={showsMap} scrollProps={FILL_HEIGHT}>
      {showsMap ? (
        <>
          <RunSummary run={run} showsFacts={false} />
          <MapPanel run={run} />
        </>
      ) : (
        <Timeline
          key={run.startDate}
          run={run}
          header={
            <>
              <RunChooser journey={run} />
              <RunSummary run={run} showsFacts />
            </>
          }
          footer={searchAgain}
          onOpenStop={setOpenCall}
          onShare={() => share(shareText(run, urlOf(params), words))}
          onOpenSchedule={() => go.onOpenSchedule(params)}
        />
      )}
      {openStop && (
        <StopSheet
          run={run}
          stop={openStop}
          isToCome={isToCome(openStop)}
          onSetAlarm={() => setAlarm(openStop)}
          onClose={() => setOpenCall(null)}
        />
      )}
    </Screen>
  );
}
