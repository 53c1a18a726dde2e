import { useStore } from 'zustand';
import { canLeaveSampleWorld, hasProvider, isSampleWorld, serviceStore } from '@/src/api/service';

export const useHasProvider = () => useStore(serviceStore, hasProvider);
export const useIsSampleWorld = () => useStore(serviceStore, isSampleWorld);
export const useCanLeaveSampleWorld = () => useStore(serviceStore, canLeaveSampleWorld);
