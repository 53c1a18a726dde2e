import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useCanLeaveSampleWorld } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { enterWorld } from '@/src/api/world';

export function SampleNotice({ offersWayBack }: { offersWayBack?: boolean }) {
  const { t } = useWording();
  const canLeave = useCanLeaveSampleWorld();
  return (
    <Notice
      icon={FlaskConical}
      status="info"
      title={t('sample_data')}
      detail={t('sample_data_hint')}
      maxFontSizeMultiplier={1.3}
    >
      {offersWayBack && canLeave && (
        <Tappable onPress={() => void enterWorld('real')} style={styles.wayBack}>
          <Text variant="label" weight="semibold" tone="info" style={styles.link}>
            {t('sample_leave')}
          </Text>
        </Tappable>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  wayBack: { justifyContent: 'center', marginVertical: -space.sm, paddingStart: space.xl },
  link: { textDecorationLine: 'underline' },
});
