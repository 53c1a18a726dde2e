import ImageOff from 'lucide-react-native/icons/image-off';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Shrink from 'lucide-react-native/icons/shrink';
import { useCallback, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { CityMap } from './cityMaps';
import { MapImage } from './MapImage';
import { RouteOverlay } from './RouteOverlay';
import { RoutePanel } from './RoutePanel';
import type { MetroSelection } from './selection';
import { onSheet, sheetSize } from './sheet';
import { usePanZoom } from './usePanZoom';

const pointsOf = ({ from, to, route }: MetroSelection) =>
  (
    route?.legs.flatMap(({ course }) => course) ??
    [from, to].flatMap((end) => (end ? [end.at] : []))
  ).map(onSheet);

interface Props {
  map: CityMap;
  selection: MetroSelection;
  onShowLegend: () => void;
}

export function MapViewer({ map, selection, onShowLegend }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  // On the web an image loads again whenever its handler changes.
  const fail = useCallback(() => setHasFailed(true), []);
  const [isLoaded, setIsLoaded] = useState(false);
  const finishLoading = useCallback(() => setIsLoaded(true), []);
  const shown = useMemo(() => pointsOf(selection), [selection]);
  const zoom = usePanZoom({ sheet: sheetSize(map), frame }, shown);

  if (hasFailed) {
    return (
      <View style={styles.inset}>
        <EmptyState icon={ImageOff} title={t('metro_image_failed')}>
          <Button label={t('try_again')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </View>
    );
  }

  // The app's only gestures are here, so their root is too, and start-up never loads the library.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={zoom.gesture}>
        <View
          testID="map-frame"
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={styles.frame}
        >
          {frame.width > 0 && (
            <MapImage map={map} viewport={zoom.viewport} onLoad={finishLoading} onError={fail}>
              <RouteOverlay map={map} selection={selection} viewport={zoom.viewport} />
            </MapImage>
          )}
          {!isLoaded && (
            <Row role="status" style={styles.loading}>
              <ActivityIndicator aria-hidden />
              <Text variant="caption">{t('metro_loading')}</Text>
            </Row>
          )}
        </View>
      </GestureDetector>
      <RoutePanel map={map} selection={selection} />
      <Column
        gap="sm"
        style={[styles.inset, styles.controls, { paddingBottom: insets.bottom + space.sm }]}
      >
        <Row wrap justify="center">
          <Button
            fill
            variant="secondary"
            icon={List}
            label={t('metro_legend')}
            onPress={onShowLegend}
          />
          <Row>
            <IconButton
              icon={Shrink}
              label={t('metro_zoom_fit')}
              disabled={!zoom.canZoomOut}
              onPress={zoom.fit}
            />
            <IconButton
              icon={Minus}
              variant="filled"
              label={t('metro_zoom_out')}
              disabled={!zoom.canZoomOut}
              onPress={zoom.zoomOut}
            />
            <IconButton
              icon={Plus}
              variant="filled"
              label={t('metro_zoom_in')}
              disabled={!zoom.canZoomIn}
              onPress={zoom.zoomIn}
            />
          </Row>
        </Row>
        <Text variant="caption" tone="quiet" align="center" maxFontSizeMultiplier={1.4}>
          {t('metro_credit')}
        </Text>
      </Column>
    </GestureHandlerRootView>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: palette.card,
      boxShadow: `0 0 0 1px ${palette.line}`,
    },
    loading: {
      position: 'absolute',
      top: space.md,
      padding: space.sm,
      borderRadius: radius.lg,
      backgroundColor: palette.well,
    },
    inset: { paddingHorizontal: space.gutter },
    controls: { paddingTop: space.md },
  });
