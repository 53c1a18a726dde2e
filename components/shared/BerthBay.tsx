import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { Bay, BayBerth } from '@/src/domain/coaches/bays';
import { codeInWords } from '@/src/wording/ticketWording';

const LEVELS = {
  LB: 'lower',
  SL: 'lower',
  MB: 'middle',
  SM: 'middle',
  UB: 'upper',
  SU: 'upper',
} as const;

/** One bay: its two facing tiers, then the side berths across the aisle. */
export function BerthBay({ bay }: { bay: Bay }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [near, far, side] = bay.tiers;
  const title = t('coach_bay', { coach: bay.coach, first: bay.firstBerth, last: bay.lastBerth });
  const berths = bay.tiers
    .flat()
    .filter(({ passengers }) => passengers.length > 0)
    .map(({ number, code }) => `${number} ${codeInWords(t, 'berth', code)}`)
    .join(', ');
  return (
    <Column gap="sm" accessible role="img" aria-label={t('coach_bay_spoken', { title, berths })}>
      <Text variant="label">{title}</Text>
      <Row align="stretch">
        <Row align="stretch" style={[styles.compartment, styles.main]}>
          <Tier berths={near} />
          <Tier berths={far} />
        </Row>
        <Column fill style={styles.compartment}>
          <Tier berths={side} caption={t('coach_side')} />
        </Column>
      </Row>
    </Column>
  );
}

function Tier({ berths, caption }: { berths: BayBerth[]; caption?: string }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [lowest, ...above] = berths.map(({ number, code, passengers }) => {
    const isMine = passengers.length > 0;
    const tone = isMine ? 'onAccent' : 'quiet';
    return (
      <Row
        key={number}
        wrap
        gap="xs"
        justify="center"
        style={[styles.berth, isMine && styles.mine]}
      >
        <Text tabular variant="caption" weight="bold" tone={tone}>
          {number}
        </Text>
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
          {t(`coach_level_${LEVELS[code]}`)}
        </Text>
      </Row>
    );
  });
  return (
    <View style={styles.tier}>
      {lowest}
      {caption ? (
        <Text variant="caption" weight="semibold" tone="quiet" align="center">
          {caption}
        </Text>
      ) : null}
      {above}
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    compartment: { padding: 6, borderRadius: radius.md, backgroundColor: palette.well },
    main: { flex: 2.1 },
    tier: { flex: 1, flexDirection: 'column-reverse', justifyContent: 'space-between', gap: 6 },
    berth: {
      minHeight: 30,
      rowGap: 0,
      alignContent: 'center',
      borderRadius: radius.sm,
      backgroundColor: palette.card,
    },
    mine: { backgroundColor: palette.accent },
  });
