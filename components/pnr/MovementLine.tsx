import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { movementBetween } from '@/src/domain/pnr/movement';
import type { Status } from '@/src/domain/pnr/status';
import type { PnrRecord } from '@/src/domain/records/pnr';
import { placeOrStatus } from '@/src/wording/ticketWording';

const LOOKS = {
  up: { icon: ArrowUp, tone: 'good' },
  down: { icon: ArrowDown, tone: 'warning' },
  changed: { icon: ArrowRight, tone: 'info' },
} as const;

interface Props {
  ticket: PnrRecord;
  before: Status | null;
  now: Status;
  /** When `before` was seen. Left out, it is the status at booking. */
  checkedAt?: string;
}

export function MovementLine({ ticket, before, now, checkedAt }: Props) {
  const { t } = useWording();
  const movement = before && movementBetween(before, now);
  if (!movement) return null;
  const { kind } = movement;
  const facts = { ...movement, status: placeOrStatus(t, before, ticket), time: checkedAt ?? '' };
  // The booking status is always on show, so only a move along the queue needs spelling out.
  const words = checkedAt
    ? t(`pnr_${kind}_since_check`, facts)
    : kind !== 'changed' && t(`pnr_${kind}_since_booking`, facts);
  if (!words) return null;
  const { icon, tone } = LOOKS[kind];
  return (
    <Row gap="xs" style={styles.line}>
      <Icon glyph={icon} size={14} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone}>
        {words}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
