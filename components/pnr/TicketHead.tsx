import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { DisruptionBadge } from '@/components/shared/DisruptionBadge';
import { partyTone, TONE_BY_RISK } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Text, type Tone } from '@/components/ui/Text';
import type { Translate } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { berthSeekers } from '@/src/domain/pnr/party';
import { minutesBetween } from '@/src/domain/time';
import { gravestRisk, type Connection } from '@/src/domain/trip/connections';
import type { Standing } from '@/src/domain/trip/standing';
import { codeInWords, dotted, partyPlaces, partyStatus } from '@/src/wording/ticketWording';
import { TicketEnds } from './TicketEnds';

/** Any larger, and "Confirmed" breaks in two. */
const LARGE_TYPE_MAX_SCALE = 1.4;
const ONE_LINE_CHARS = 14;

/** The whole trip's answer, in a few words. */
function verdictOn(t: Translate, { trip, setback }: Standing): { text: string; tone: Tone } {
  const { ticket, name, ride } = trip;
  if (setback) return { text: t(`pnr_${setback}`), tone: 'bad' };
  if (!ticket) return { text: name ?? ride.trainName ?? ride.trainNumber, tone: 'text' };
  const isMixed = new Set(berthSeekers(ticket).map(({ kind }) => kind)).size > 1;
  return { text: partyStatus(t, ticket), tone: isMixed ? 'text' : partyTone(ticket) };
}

export interface TicketProps {
  standing: Standing;
  connections: readonly Connection[];
  nowMs: number;
}

export function TicketHead({ standing, connections, nowMs }: TicketProps) {
  const { t, duration, className, ago } = useWording();
  const { trip, setback, disruption, oldReportAtMs } = standing;
  const { ticket, ride, leg } = trip;
  const verdict = verdictOn(t, standing);
  const places = ticket && !setback && partyPlaces(t, ticket);
  const quota = ticket?.passengers[0]?.quota ?? null;
  const risk = gravestRisk(trip, connections);
  const about = [trip.name, ride.trainNumber, ride.trainName].filter(
    (part) => part !== verdict.text,
  );

  return (
    <HeroCard style={ticket && styles.head}>
      <Column>
        <Text
          role="heading"
          aria-level={2}
          variant={verdict.text.length > ONE_LINE_CHARS ? 'title' : 'display'}
          tone={verdict.tone}
          maxFontSizeMultiplier={LARGE_TYPE_MAX_SCALE}
        >
          {verdict.text}
        </Text>
        {places ? (
          <Text
            testID="party-places"
            variant="heading"
            maxFontSizeMultiplier={LARGE_TYPE_MAX_SCALE}
          >
            {places}
          </Text>
        ) : null}
        <Text variant="caption" weight="semibold" tone="quiet">
          {dotted(
            ...about,
            quota !== 'GN' && codeInWords(t, 'quota', quota),
            leg &&
              duration(minutesBetween(leg.departsAtMs, leg.arrivesAtMs)).replaceAll(' ', '\u00a0'),
          )}
        </Text>
      </Column>
      <TicketEnds standing={standing} />
      <Row wrap>
        <DisruptionBadge disruption={disruption} ends={ride} />
        {risk && (
          <Badge icon={TriangleAlert} status={TONE_BY_RISK[risk]} label={t(`trip_risk_${risk}`)} />
        )}
        {oldReportAtMs !== null && (
          <Badge status="warning" label={t('home_reported', { ago: ago(oldReportAtMs, nowMs) })} />
        )}
        {ticket ? (
          <Badge
            icon={ticket.chartPrepared ? CircleCheck : Clock}
            label={t(ticket.chartPrepared ? 'pnr_chart_prepared' : 'pnr_chart_pending')}
          />
        ) : (
          <Badge label={t('trip_no_pnr')} />
        )}
        {ticket?.classCode ? (
          <Badge label={dotted(...new Set([ticket.classCode, className(ticket.classCode)]))} />
        ) : null}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  head: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
