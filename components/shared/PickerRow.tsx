import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import type { PickerSheetProps } from './SearchSheet';

export interface PickerProps {
  label: string;
  /** Empty until something is chosen. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  error?: string;
  /** A control beside the row, such as Swap. */
  action?: ReactNode;
}

interface Props extends Omit<PickerProps, 'value'> {
  icon: LucideIcon;
  title: string;
  /** Drawn only while open, so that a closed picker reads no list. */
  renderSheet: (sheet: PickerSheetProps) => ReactNode;
}

/** A row for a list card, which opens a search. */
export function PickerRow({ label, onChange, error, renderSheet, ...row }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const onClose = () => setIsOpen(false);
  function onPick(id: string) {
    onClose();
    onChange(id);
  }
  return (
    <>
      <ListRow {...row} subtitle={label} onPress={() => setIsOpen(true)} />
      <FieldError message={error} />
      {isOpen && renderSheet({ title: label, onPick, onClose })}
    </>
  );
}
