import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text, type Tone } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import type { ShownRun } from '@/hooks/useLiveRun';
import { usePalette } from '@/hooks/usePalette';
import { useHasProvider } from '@/hooks/useService';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { isOnItsWay, staleReportMin } from '@/src/domain/run/progress';
import type { LiveStop } from '@/src/domain/records/live';
import { isPlatformExpected } from './stopWords';

const UNKNOWN = '–';
const REFRESH_ICON_PX = 14;

interface Props {
  run: ShownRun;
  /** The stop whose platform is shown. */
  stop?: LiveStop;
}

/** Speed, platform and the time of the last report, which is also the way to refresh. */
export function RunFacts({ run, stop }: Props) {
  const { status: live, speed, result, nowMs } = run;
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const { t, moment } = useWording();
  const hasProvider = useHasProvider();
  const platform = stop && run.platforms.get(stop);
  const isExpected = stop && platform && !platform.isUsual && isPlatformExpected(live, stop);
  const updated = live.asOfMs === null ? UNKNOWN : moment(live.asOfMs, nowMs);
  if (!hasProvider && live.source === 'timetable' && !platform) return null;

  return (
    <Row wrap align="stretch" style={styles.facts}>
      {isOnItsWay(live) && (
        <View accessible style={styles.fact}>
          <Fact
            label={t('live_speed')}
            value={speed ? `${speed.isApproximate ? '≈' : ''}${speed.kmh}` : UNKNOWN}
            unit={speed && t('live_kmh')}
          />
        </View>
      )}
      {stop && (hasProvider || platform) && (
        <View accessible style={styles.fact}>
          <Fact
            label={t('live_platform')}
            value={
              platform?.isUsual
                ? t('live_platform_is_usual', { platform: platform.number })
                : (platform?.number ?? UNKNOWN)
            }
            unit={
              platform?.former
                ? t('live_platform_is_changed')
                : isExpected
                  ? t('live_platform_is_expected')
                  : null
            }
            tone={platform?.former ? 'warning' : undefined}
          />
        </View>
      )}
      {hasProvider && (
        <Tappable
          aria-label={`${t('refresh')}. ${t('live_updated')} ${updated}`}
          aria-busy={result.isRefreshing}
          onPress={result.refresh}
          style={styles.fact}
        >
          <Fact
            label={t('live_updated')}
            value={updated}
            tone={staleReportMin(live, nowMs) ? 'warning' : undefined}
          >
            {result.isRefreshing ? (
              <ActivityIndicator aria-hidden size={REFRESH_ICON_PX} color={palette.text} />
            ) : (
              <Icon glyph={RefreshCw} size={REFRESH_ICON_PX} tone="good" />
            )}
          </Fact>
        </Tappable>
      )}
      {!hasProvider && live.asOfMs !== null && (
        <View accessible style={styles.fact}>
          <Fact label={t('live_updated')} value={updated} />
        </View>
      )}
    </Row>
  );
}

interface FactProps {
  label: string;
  value: string;
  unit?: string | null;
  tone?: Tone;
  children?: ReactNode;
}

function Fact({ label, value, unit, tone, children }: FactProps) {
  return (
    <>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Row gap="xs">
        <Text variant="label" weight="bold" tone={tone} tabular>
          {value}
          {unit ? (
            <Text variant="caption" tone={tone ?? 'quiet'}>
              {` ${unit}`}
            </Text>
          ) : null}
        </Text>
        {children}
      </Row>
    </>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    facts: { columnGap: 6, marginTop: 2 },
    fact: {
      flexGrow: 1,
      minWidth: 64,
      padding: space.sm,
      borderRadius: radius.md,
      backgroundColor: palette.well,
    },
  });
