import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { useWording } from '@/hooks/useWording';
import { DateSheet } from './DateSheet';

interface Props {
  label: string;
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

/** A row for a list card, which opens the calendar. */
export function DateField({ label, value, onChange, error }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={useWording().date(value)}
        subtitle={label}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <DateSheet
        visible={isOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
