import { useStore } from 'zustand';
import { wordingStore } from '@/src/stores/wording';

export const useWording = () => useStore(wordingStore);
