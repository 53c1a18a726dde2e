import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { PasteButton } from '@/components/shared/PasteButton';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { groupPnr } from '@/src/domain/pnr/readPnr';
import type { PnrFormState } from './usePnrForm';

export function PnrForm({ form }: { form: PnrFormState }) {
  const { t } = useWording();
  const isAmbiguous = form.candidates.length > 0;
  return (
    <>
      <Field
        label={t('pnr_field')}
        placeholder={t('pnr_placeholder')}
        icon={Ticket}
        inputMode="numeric"
        enterKeyHint="search"
        value={form.text}
        error={form.error}
        onChangeText={form.change}
        onSubmitEditing={form.submit}
        accessory={<PasteButton onPaste={form.change} />}
      />
      {isAmbiguous && !form.error && <Text variant="label">{t('pnr_which')}</Text>}
      {isAmbiguous && (
        <Row wrap>
          {form.candidates.map((pnr) => (
            <Chip key={pnr} label={groupPnr(pnr)} onPress={() => form.pick(pnr)} />
          ))}
        </Row>
      )}
      <Row align="flex-start">
        <Icon glyph={ShieldCheck} size={16} tone="quiet" />
        <Text variant="caption" tone="quiet">
          {t('pnr_privacy')}
        </Text>
      </Row>
    </>
  );
}
