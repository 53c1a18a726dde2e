import FlaskConical from 'lucide-react-native/icons/flask-conical';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWording } from '@/hooks/useWording';
import { enterWorld } from '@/src/api/world';

/** For what only the provider knows, when the proxy has no key. */
export function NeedsProvider({ feature }: { feature?: 'pnr' | 'seats' }) {
  const { t } = useWording();
  return (
    <EmptyState
      icon={KeyRound}
      title={t(feature ? `needs_provider_${feature}` : 'needs_provider')}
      hint={t('needs_provider_hint')}
    >
      <Button
        icon={FlaskConical}
        label={t('sample_enter')}
        onPress={() => void enterWorld('sample')}
      />
    </EmptyState>
  );
}
