import { stationCodeInput } from '../inputs';
import { currentStationCode } from './formerCodes';

/** The provider answers a former code with an empty list and no error, so it is never sent one. */
export const currentStationInput = stationCodeInput.overwrite(currentStationCode);
