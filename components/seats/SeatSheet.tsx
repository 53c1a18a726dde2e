import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useStationName } from '@/hooks/useStationName';
import { useTextSharing } from '@/hooks/useTextSharing';
import { useWording } from '@/hooks/useWording';
import { cellFareQuery } from '@/src/api/seatQueries';
import type { Reply } from '@/src/domain/records/reply';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { needsOwnFare } from '@/src/domain/seats/cell';
import { isOffered } from '@/src/domain/seats/grid';
import { istDate } from '@/src/domain/time';
import { FareBreakdown } from './FareBreakdown';
import { OpeningReminder } from './OpeningReminder';
import { SeatMeaning } from './SeatMeaning';
import { classTitle, offerText, quotaName } from './seatWording';

interface Props {
  cell: Availability;
  grid: Reply<SeatGrid>;
  nowMs: number;
  /** Hands the cell back with the fare that the sheet showed. */
  onClose: (shown: Availability) => void;
}

export function SeatSheet({ cell, grid, nowMs, onClose }: Props) {
  const wording = useWording();
  const nameOf = useStationName();
  const { copy, share } = useTextSharing();
  const { t } = wording;
  const { train, fetchedAt } = grid;
  const { classCode, quota, date } = cell;

  const own = useRailQuery(needsOwnFare(cell) ? cellFareQuery(cell, train) : null, {
    isQuiet: true,
  });
  const fare = own.data ?? grid.fares.find((quote) => quote.classCode === classCode);
  const isFareApproximate = own.data
    ? own.isFetching || own.error !== null || own.data.stale === true
    : cell.isFareApproximate;
  const shown = { ...cell, fareInr: fare?.totalInr ?? null, isFareApproximate };
  const close = () => onClose(shown);

  const title = `${classTitle(wording, classCode)} · ${quotaName(wording, quota)}`;
  const departure = t('seats_departs', {
    date: wording.date(date),
    time: wording.clock(train.departs),
  });

  function send(deliver: (text: string) => Promise<unknown>) {
    const station = (code: string, name: string) => `${nameOf(code, name)} (${code})`;
    const checkedOn = wording.dayMonth(istDate(Date.parse(fetchedAt)));
    const lines = [
      `${train.number} ${train.name}`,
      `${station(train.fromCode, train.fromName)} → ${station(train.toCode, train.toName)}`,
      departure,
      title,
      offerText(wording, shown),
      t('seats_checked_at', { time: `${wording.time(fetchedAt)}, ${checkedOn}` }),
      ...(grid.sample ? [`${t('sample_data')}: ${t('sample_data_hint')}`] : []),
    ];
    // iOS dismisses a share sheet along with the modal that presented it, so this one waits.
    void deliver(lines.join('\n')).finally(close);
  }

  const footer = (
    <>
      <Row wrap>
        <Button fill variant="secondary" icon={Copy} label={t('copy')} onPress={() => send(copy)} />
        <Button fill icon={Share2} label={t('share')} onPress={() => send(share)} />
      </Row>
      <Text variant="caption" tone="quiet" align="center" maxFontSizeMultiplier={1.5}>
        {t('seats_no_tickets')}
      </Text>
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      subtitle={departure}
      footer={isOffered(cell) && footer}
      onClose={close}
    >
      <SeatMeaning cell={cell} runDays={train.runDays} today={istDate(nowMs)} />
      <OpeningReminder cell={cell} grid={grid} nowMs={nowMs} />
      {isOffered(cell) && (
        <FareBreakdown fare={fare} isApproximate={isFareApproximate} isChecking={own.isFetching} />
      )}
    </Sheet>
  );
}
