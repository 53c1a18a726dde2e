import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segmented } from '@/components/ui/Segmented';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import { mapScene, type MapZoom } from '@/src/domain/live/mapScene';
import { TrainMap } from './TrainMap';

export function MapPanel({ run }: { run: ShownRun }) {
  const { status, path, timetabledPath, isSeenNow } = run;
  const { fromCode, toCode } = run.ends;
  const { t } = useWording();
  const [zoom, setZoom] = useState<MapZoom>('whole');
  const scene = useMemo(
    () => mapScene(status, { path, timetabledPath, fromCode, toCode }, zoom),
    [status, path, timetabledPath, fromCode, toCode, zoom],
  );
  if (!scene)
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('live_ride_no_path')}
        hint={t('live_ride_no_path_hint')}
      />
    );

  return (
    <>
      <Card padding="none" style={styles.map}>
        <TrainMap key={zoom} scene={scene} isSeenNow={isSeenNow} />
      </Card>
      {scene.train && (
        <Segmented
          label={t('live_map')}
          value={zoom}
          onChange={setZoom}
          options={[
            { value: 'whole', label: t('live_map_whole') },
            { value: 'near', label: t('live_map_near') },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 260 } });
