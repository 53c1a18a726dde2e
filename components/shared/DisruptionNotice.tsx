import { Notice } from '@/components/ui/Notice';
import { useDisruptionLook, type DisruptionProps } from './DisruptionBadge';

export function DisruptionNotice(props: DisruptionProps) {
  const look = useDisruptionLook(props);
  return look && <Notice {...look} maxFontSizeMultiplier={1.5} />;
}
