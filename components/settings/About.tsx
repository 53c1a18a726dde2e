import Constants from 'expo-constants';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { OSM_LICENCE_URL } from '@/constants/links';
import { useWording } from '@/hooks/useWording';

export function About() {
  const { t } = useWording();
  const [openSheet, setOpenSheet] = useState<'privacy' | 'credits' | null>(null);
  const close = () => setOpenSheet(null);
  return (
    <>
      <Card padding="list">
        <ListRow
          leading={<Logo />}
          title={t('app_name')}
          subtitle={t('settings_version', { version: Constants.expoConfig?.version ?? '' })}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings_privacy')}
          subtitle={t('settings_privacy_hint')}
          onPress={() => setOpenSheet('privacy')}
        />
        <ListRow
          icon={Database}
          title={t('settings_credits')}
          subtitle={t('settings_credits_hint')}
          onPress={() => setOpenSheet('credits')}
        />
      </Card>
      <Text variant="caption" tone="quiet" align="center">
        {t('settings_not_affiliated')}
      </Text>

      <Sheet visible={openSheet === 'privacy'} title={t('settings_privacy')} onClose={close}>
        <Text weight="semibold">{t('settings_privacy_stays')}</Text>
        <Text>{t('settings_privacy_searches')}</Text>
        <Text>{t('settings_privacy_pnr')}</Text>
        <Text>{t('settings_privacy_saved')}</Text>
        <Text>{t('settings_privacy_map')}</Text>
      </Sheet>
      <Sheet visible={openSheet === 'credits'} title={t('settings_credits')} onClose={close}>
        <Text>{t('settings_credit_live')}</Text>
        <Text>{t('settings_credit_timetable')}</Text>
        <Text>{t('stations_credit')}</Text>
        <Text>{t('settings_credit_metro')}</Text>
        <Button
          role="link"
          variant="secondary"
          icon={ExternalLink}
          label={t('settings_credit_licence')}
          onPress={() => Linking.openURL(OSM_LICENCE_URL)}
        />
      </Sheet>
    </>
  );
}
