import { laterParts, type LaterPartsLoad } from './laterParts';

/** A phone has them from installation. */
export const useLaterParts = (): LaterPartsLoad => ({ parts: laterParts });
