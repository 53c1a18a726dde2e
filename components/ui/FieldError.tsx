import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" weight="regular" tone="bad">
      {message}
    </Text>
  );
}
