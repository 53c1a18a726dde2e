import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { DataNotices } from '@/components/shared/DataNotices';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLiveRun } from '@/hooks/useLiveRun';
import { useStationName } from '@/hooks/useStationName';
import { useTextSharing } from '@/hooks/useTextSharing';
import { useWording } from '@/hooks/useWording';
import { hasEnded, isStillToCall, stopId } from '@/src/domain/run/progress';
import type { LiveStop } from '@/src/domain/records/live';
import { headline } from './headline';
import { MapPanel } from './MapPanel';
import { NoRun } from './NoRun';
import { RideNotice } from './RideNotice';
import { RunChooser } from './RunChooser';
import { RunFacts } from './RunFacts';
import { RunFooter } from './RunFooter';
import { RunHero } from './RunHero';
import { RunNotices } from './RunNotices';
import { shareText } from './shareText';
import { StopSheet } from './StopSheet';
import { Timeline } from './Timeline';

const FILL_HEIGHT = { contentContainerStyle: { flexGrow: 1 } };

interface Props {
  trainNumber: string;
  /** Null leaves the choice of run to the timetable. */
  date: string | null;
  onChooseDate: (startDate: string) => void;
  onSetAlarm: (params: { station?: string; train?: string; date?: string }) => void;
  onOpenAlarm: () => void;
  onOpenSchedule: () => void;
  onSearch: () => void;
  onBack: () => void;
}

export function RunView({ trainNumber, date, ...go }: Props) {
  const wording = useWording();
  const { t } = wording;
  const stationName = useStationName();
  const { share } = useTextSharing();
  const run = useLiveRun(trainNumber, date, go.onChooseDate);
  const [showsMap, setShowsMap] = useState(false);
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const { live, result, myStop, nowMs, onBoard } = run;
  const train = run.schedule?.train;

  function chooseDate(startDate: string) {
    // Otherwise the phone's position would choose the run again.
    onBoard.stop();
    go.onChooseDate(startDate);
  }

  /** A stop that this run will not call at again gets an alarm with no train. */
  function setAlarm(stop?: LiveStop) {
    const isOnRun = !stop || (live && isStillToCall(live, stop));
    setOpenStopId(null);
    go.onSetAlarm({
      ...(stop && { station: stop.stationCode }),
      ...(isOnRun && { train: trainNumber, date: run.startDate }),
    });
  }

  const canBeRidden = live
    ? !hasEnded(live)
    : train && (result.isOffline || result.error?.kind !== 'doesNotRun');
  const frame = {
    title: live?.trainName ?? train?.name ?? t('title_live'),
    subtitle: train
      ? t('live_route', {
          train: trainNumber,
          from: stationName(train.fromCode, train.fromName),
          to: stationName(train.toCode, train.toName),
        })
      : trainNumber,
    onBack: go.onBack,
    pullToRefresh: result,
    footer: (onBoard.ride || canBeRidden) && (
      <RunFooter
        run={run}
        onOpenAlarm={go.onOpenAlarm}
        onSetAlarm={() => setAlarm(myStop?.progress === 'ahead' ? myStop : undefined)}
      />
    ),
  };
  const chooser = (
    <RunChooser
      choices={run.choices}
      value={run.isDeciding ? null : run.startDate}
      nowMs={nowMs}
      onChange={chooseDate}
    />
  );
  const searchAgain = (
    <Button
      variant="secondary"
      icon={Search}
      label={t('live_another_train')}
      onPress={go.onSearch}
    />
  );

  if (!live) {
    return (
      <Screen {...frame}>
        {(train || result.error?.kind !== 'notFound') && chooser}
        <RideNotice run={run} />
        <NoRun run={run} onChooseDate={chooseDate} />
        {result.error && searchAgain}
      </Screen>
    );
  }

  const told = headline(live, myStop, { wording, stationName, nowMs });
  const openStop = live.stops.find((stop) => stopId(stop) === openStopId);
  const summary = (
    <>
      {run.isFromPhone ? run.isSample && <SampleNotice /> : <DataNotices result={result} />}
      <RideNotice run={run} />
      <RunHero live={live} told={told} myStop={myStop}>
        {!showsMap && <RunFacts run={run} live={live} stop={told.stop} />}
      </RunHero>
      <RunNotices live={live} myStop={myStop} nowMs={nowMs} />
    </>
  );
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
          {summary}
          <MapPanel live={live} run={run} />
        </>
      ) : (
        <Timeline
          key={run.startDate}
          run={run}
          live={live}
          header={
            <>
              {chooser}
              {summary}
            </>
          }
          footer={searchAgain}
          onOpenStop={setOpenStopId}
          onShare={() => share(shareText(live, told, run.isSample, wording))}
          onOpenSchedule={go.onOpenSchedule}
        />
      )}
      {openStop && (
        <StopSheet
          run={run}
          live={live}
          stop={openStop}
          onSetAlarm={() => setAlarm(openStop)}
          onClose={() => setOpenStopId(null)}
        />
      )}
    </Screen>
  );
}
