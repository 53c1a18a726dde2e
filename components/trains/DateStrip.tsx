import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { datesFrom } from '@/src/domain/seats/journey';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';

/** Fixed, so that any day can be scrolled to. It holds the text at its largest. */
const DAY_WIDTH = 62;
const DAY_TEXT = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.25,
} as const;

interface Props {
  today: string;
  value: string;
  onChange: (date: string) => void;
}

export function DateStrip({ today, value, onChange }: Props) {
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { t } = wording;
  const dates = useMemo(() => datesFrom(today, MAX_DAYS_AHEAD + 1), [today]);
  const list = useRef<FlatList<string>>(null);
  // The day before the chosen one stays in view, and so does the day after.
  const firstInView = Math.max(0, dates.indexOf(value) - 1);
  useEffect(
    () => list.current?.scrollToIndex({ index: firstInView, animated: false }),
    [firstInView],
  );

  return (
    <View role="radiogroup" aria-label={t('date_label')} style={styles.strip}>
      <FlatList
        ref={list}
        testID="side-scroller"
        horizontal
        showsHorizontalScrollIndicator={false}
        data={dates}
        extraData={value}
        keyExtractor={(date) => date}
        initialScrollIndex={firstInView}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        getItemLayout={(_, index) => ({ index, length: DAY_WIDTH, offset: index * DAY_WIDTH })}
        renderItem={({ item: date }) => {
          const isChosen = date === value;
          return (
            <Tappable
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(date)}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text {...DAY_TEXT} tone={isChosen ? 'inverse' : 'quiet'}>
                {date === today ? t('today') : wording.weekday(date)}
              </Text>
              <Text {...DAY_TEXT} weight="bold" tone={isChosen ? 'inverse' : 'text'}>
                {wording.dayMonth(date)}
              </Text>
            </Tappable>
          );
        }}
      />
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: { flex: 1, borderRadius: radius.md, overflow: 'hidden' },
    day: {
      width: DAY_WIDTH - space.xs,
      marginRight: space.xs,
      justifyContent: 'center',
      borderRadius: radius.md,
      backgroundColor: palette.well,
    },
    chosen: { backgroundColor: palette.text },
  });
