import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { NAME_MAX_CHARS, ROLES, type TripDetails } from '@/src/domain/trip/trip';

interface Props {
  visible: boolean;
  details?: TripDetails;
  /** Where the journey ends, by name. */
  station: string;
  onSave: (details: TripDetails) => void;
  onClose: () => void;
}

/** It stays mounted when closed, which keeps what was typed. */
export function TripDetailsSheet({ details, station, onSave, ...sheet }: Props) {
  const { t } = useWording();
  const [text, setText] = useState(details?.name ?? '');
  const [role, setRole] = useState(details?.role ?? 'travelling');
  const name = text.trim().replace(/\s+/g, ' ');
  const isTooLong = name.length > NAME_MAX_CHARS;

  function save() {
    if (isTooLong) return;
    onSave({ name: name || null, role });
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('trip_details')}
      footer={<Button size="large" label={t('trip_save')} disabled={isTooLong} onPress={save} />}
    >
      <Field
        label={t('trip_name')}
        placeholder={t('trip_name_placeholder')}
        autoCapitalize="sentences"
        enterKeyHint="done"
        value={text}
        error={isTooLong ? t('trip_name_too_long', { count: NAME_MAX_CHARS }) : undefined}
        onChangeText={setText}
      />
      <Column gap="sm">
        <Text variant="label">{t('trip_role')}</Text>
        <Segmented
          label={t('trip_role')}
          options={ROLES.map((value) => ({ value, label: t(`trip_role_${value}`) }))}
          value={role}
          onChange={setRole}
        />
        <Text variant="caption" tone="quiet">
          {t(`trip_role_${role}_hint`, { station })}
        </Text>
      </Column>
    </Sheet>
  );
}
