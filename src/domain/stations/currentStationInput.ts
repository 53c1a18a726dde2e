import { z } from 'zod';
import { stationCodeInput } from '../inputs';
import { currentStationCode } from './formerCodes';

// Codes are made current where they enter, so that everything past here compares them with `===`.

/** For forms, links and requests. The provider answers a former code with an empty list. */
export const currentStationInput = stationCodeInput.overwrite(currentStationCode);

/** For records, which may have been stored before the station's code changed. */
export const currentCodeSchema = z.string().overwrite(currentStationCode);
