import { useStore } from 'zustand';
import { alarmsStore } from '@/src/stores/alarms';

export const useRingingAlarm = () =>
  useStore(alarmsStore, ({ active }) => (active?.state === 'Ringing' ? active : null));
