import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import TrainFront from 'lucide-react-native/icons/train-front';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { isTextKey } from '@/constants/i18n';
import { OSM_LICENCE_URL } from '@/constants/links';
import { radius } from '@/constants/radius';
import { useWording } from '@/hooks/useWording';
import { mapDate, type CityMap } from './cityMaps';

interface Props {
  map: CityMap;
  visible: boolean;
  onClose: () => void;
}

export function LegendSheet({ map, ...sheet }: Props) {
  const { t } = useWording();
  const noteKey = `metro_note_${map.cityId}`;
  return (
    <Sheet {...sheet} title={t('metro_legend')} subtitle={mapDate(map, t)}>
      <View>
        {map.lines.map(({ id, colour, ends }) => (
          <ListRow
            key={id}
            leading={<View style={[styles.swatch, { backgroundColor: colour }]} />}
            title={t(`metro_line_${id}`)}
            subtitle={ends
              .map(([from, to]) => t(from === to ? 'metro_ring' : 'metro_route', { from, to }))
              .join('\n')}
          />
        ))}
        <ListRow leading={<Icon glyph={Circle} />} title={t('metro_interchange')} />
        <ListRow leading={<Icon glyph={TrainFront} />} title={t('metro_railway')} />
        {map.hasWalks && <ListRow leading={<Icon glyph={Ellipsis} />} title={t('metro_walk')} />}
      </View>
      <Notice
        icon={Info}
        title={t('metro_unofficial')}
        detail={isTextKey(noteKey) ? t(noteKey) : undefined}
      />
      <ListRow
        role="link"
        title={t('metro_credit')}
        subtitle={[map.alsoCredit, t('metro_licence')].filter(Boolean).join(' · ')}
        onPress={() => void Linking.openURL(OSM_LICENCE_URL)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 8, borderRadius: radius.round } });
