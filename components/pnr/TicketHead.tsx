import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet } from 'react-native';
import { TONE_BY_KIND } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text, type Tone } from '@/components/ui/Text';
import type { Translate } from '@/constants/i18n';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Leg } from '@/src/domain/pnr/journey';
import { berthSeekers, setbackOf } from '@/src/domain/pnr/notes';
import type { PnrRecord } from '@/src/domain/records/pnr';
import { istDate, minutesBetween } from '@/src/domain/time';
import { codeInWords, dotted, shortStatus } from '@/src/wording/ticketWording';

/** Any larger, and "Confirmed" breaks in two. */
const LARGE_TYPE_MAX_SCALE = 1.4;
const ONE_LINE_CHARS = 14;

/** The whole ticket's answer, in a few words. */
function verdictOn(t: Translate, ticket: PnrRecord): { text: string; tone: Tone } | null {
  const setback = setbackOf(ticket);
  if (setback) return { text: t(`pnr_${setback}`), tone: 'bad' };

  const seekers = berthSeekers(ticket);
  const [first] = seekers;
  if (!first || seekers.some(({ kind }) => kind === 'unknown')) return null;
  if (seekers.every(({ kind }) => kind === first.kind)) {
    const wlNumber = seekers.length === 1 ? first.wlNumber : null;
    const isUnnumberedWait = first.kind === 'waitlisted' && wlNumber === null;
    const text = isUnnumberedWait
      ? t('pnr_kind_waitlisted')
      : shortStatus(t, { ...first, wlNumber });
    return { text, tone: TONE_BY_KIND[first.kind] };
  }
  const counts = (['confirmed', 'released', 'rac', 'waitlisted'] as const).flatMap((counted) => {
    const count = seekers.filter(({ kind }) => kind === counted).length;
    return count > 0 ? t(`pnr_count_${counted}`, { count }) : [];
  });
  return { text: counts.join(', '), tone: 'text' };
}

export function TicketHead({ ticket, leg }: { ticket: PnrRecord; leg: Leg | null }) {
  const { t, date, time, duration, className } = useWording();
  const stationName = useStationName();
  const { classCode, chartPrepared, passengers } = ticket;
  const verdict = verdictOn(t, ticket);
  const when = (atMs: number) => dotted(date(istDate(atMs)), time(atMs).replace(' ', '\u00a0'));
  const quota = passengers[0]?.quota ?? null;
  const specialQuota = quota === 'GN' ? null : codeInWords(t, 'quota', quota);

  return (
    <HeroCard style={styles.head}>
      <Column>
        {verdict && (
          <Text
            role="heading"
            aria-level={2}
            variant={verdict.text.length > ONE_LINE_CHARS ? 'title' : 'display'}
            tone={verdict.tone}
            maxFontSizeMultiplier={LARGE_TYPE_MAX_SCALE}
          >
            {verdict.text}
          </Text>
        )}
        <Row wrap justify="space-between">
          <Text variant="caption" weight="semibold" tone="quiet">
            {dotted(ticket.trainNumber, ticket.trainName, specialQuota)}
          </Text>
          {leg && (
            <Text variant="caption" tone="quiet">
              {duration(minutesBetween(leg.departsAtMs, leg.arrivesAtMs))}
            </Text>
          )}
        </Row>
      </Column>
      {/* Long names put one end below the other, since half the width would split their words. */}
      <Row wrap align="flex-start">
        <Column align="center" style={styles.train}>
          <Icon glyph={TrainFront} />
        </Column>
        <End
          side="left"
          code={ticket.boardingCode}
          name={stationName(ticket.boardingCode, ticket.boardingName)}
          when={leg ? when(leg.departsAtMs) : date(ticket.journeyDate)}
        />
        <End
          side="right"
          code={ticket.destCode}
          name={stationName(ticket.destCode, ticket.destName)}
          when={leg && when(leg.arrivesAtMs)}
        />
      </Row>
      <Row wrap>
        <Badge
          icon={chartPrepared ? CircleCheck : Clock}
          label={t(chartPrepared ? 'pnr_chart_prepared' : 'pnr_chart_pending')}
        />
        {classCode ? <Badge label={dotted(...new Set([classCode, className(classCode)]))} /> : null}
      </Row>
    </HeroCard>
  );
}

interface EndProps {
  side: 'left' | 'right';
  code: string;
  name: string;
  when: string | null;
}

function End({ side, code, name, when }: EndProps) {
  return (
    <Column style={styles.end}>
      <Text variant="title" align={side} maxFontSizeMultiplier={LARGE_TYPE_MAX_SCALE}>
        {code}
      </Text>
      <Text variant="label" weight="regular" align={side} maxFontSizeMultiplier={1.7}>
        {name}
      </Text>
      {when ? (
        <Text variant="caption" tone="quiet" align={side}>
          {when}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  train: { position: 'absolute', top: space.xs, left: 0, right: 0 },
  end: { flexGrow: 1, maxWidth: '100%' },
});
