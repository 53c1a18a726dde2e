import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EarlierStops } from '@/components/shared/EarlierStops';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';

interface Props {
  stopCount: number;
  /** How many halts behind the train are folded away. */
  foldCount: number;
  onUnfold: () => void;
  onShare: () => void;
  onOpenSchedule: () => void;
  /** More actions. */
  children?: ReactNode;
}

export function TimelineHead(props: Props) {
  const { stopCount, foldCount, onUnfold, onShare, onOpenSchedule, children } = props;
  const { t } = useWording();
  return (
    <Row wrap justify="space-between" style={styles.head}>
      {foldCount > 0 ? (
        <EarlierStops count={foldCount} onPress={onUnfold} />
      ) : (
        <Text variant="caption" weight="semibold" tone="quiet">
          {t('live_stops', { count: stopCount })}
        </Text>
      )}
      <Row style={styles.actions}>
        {children}
        <IconButton variant="bare" icon={Share2} label={t('share')} onPress={onShare} />
        <Tappable onPress={onOpenSchedule} style={styles.link}>
          <Text variant="caption" weight="semibold">
            {t('title_schedule')}
          </Text>
          <Icon glyph={ChevronRight} size={16} />
        </Tappable>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.sm, rowGap: 0, columnGap: 0 },
  actions: { columnGap: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
