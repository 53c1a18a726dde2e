import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before an action. `Alert.alert` would show nothing on the web. */
export function Question({
  visible,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useWording();
  const answers = (
    <>
      <Button
        label={confirmLabel}
        size="large"
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={answers}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
