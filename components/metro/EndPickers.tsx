import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchSheet, type PickerSheetProps } from '@/components/shared/SearchSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { MetroStation } from '@/src/domain/metro/network';
import type { CityMap } from './cityMaps';
import { useMetroSuggestions } from './useMetroSuggestions';

type End = 'from' | 'to';

interface Props extends Record<End, MetroStation | undefined> {
  map: CityMap;
  onChange: (stationIds: Partial<Record<End, string>>) => void;
}

/** These never scroll away, so their text grows less, and the steps give the names whole. */
const PICKER_TEXT = { maxFontSizeMultiplier: 1.4, numberOfLines: 1 };

export function EndPickers({ map, onChange, ...ends }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [openEnd, setOpenEnd] = useState<End | null>(null);

  const picker = (end: End) => (
    <Tappable onPress={() => setOpenEnd(end)} style={styles.picker}>
      <Text {...PICKER_TEXT} variant="caption" tone="quiet">
        {t(`metro_${end}`)}
      </Text>
      <Text {...PICKER_TEXT} variant="label">
        {ends[end]?.name ?? t('metro_choose')}
      </Text>
    </Tappable>
  );

  return (
    <Row gap="xs" style={styles.row}>
      {picker('from')}
      <IconButton
        variant="bare"
        icon={ArrowLeftRight}
        label={t('metro_swap')}
        disabled={ends.from === ends.to}
        onPress={() => onChange({ from: ends.to?.id, to: ends.from?.id })}
      />
      {picker('to')}
      {openEnd && (
        <StationSheet
          map={map}
          title={t(`metro_${openEnd}`)}
          onClose={() => setOpenEnd(null)}
          onPick={(id) => {
            setOpenEnd(null);
            onChange({ [openEnd]: id });
          }}
        />
      )}
    </Row>
  );
}

function StationSheet({ map, ...sheet }: PickerSheetProps & { map: CityMap }) {
  const [text, setText] = useState('');
  return (
    <SearchSheet
      {...sheet}
      autoFocus
      label={useWording().t('metro_search')}
      value={text}
      onChangeText={setText}
      suggestions={useMetroSuggestions(text, map)}
    />
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { paddingHorizontal: space.gutter, paddingBottom: space.md, columnGap: 0 },
    picker: {
      flex: 1,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
      backgroundColor: palette.well,
    },
  });
