import type { TextKey } from '@/constants/i18n';
import type { TrainType } from '@/src/domain/records/train';

export const TRAIN_TYPE_KEYS: Record<TrainType, TextKey> = {
  VandeBharat: 'trains_type_vande_bharat',
  Rajdhani: 'trains_type_rajdhani',
  Shatabdi: 'trains_type_shatabdi',
  Tejas: 'trains_type_tejas',
  Duronto: 'trains_type_duronto',
  Superfast: 'trains_type_superfast',
  Express: 'trains_type_express',
  Mail: 'trains_type_mail',
  Passenger: 'trains_type_passenger',
  EMU: 'trains_type_emu',
  Special: 'trains_type_special',
};
