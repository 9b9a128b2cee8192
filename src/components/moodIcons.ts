import CryingIcon from '@hugeicons/core-free-icons/CryingIcon';
import GrimacingIcon from '@hugeicons/core-free-icons/GrimacingIcon';
import Relieved01Icon from '@hugeicons/core-free-icons/Relieved01Icon';
import SleepingIcon from '@hugeicons/core-free-icons/SleepingIcon';
import SmileIcon from '@hugeicons/core-free-icons/SmileIcon';

import type { Mood } from '@/domain/session';

import type { IconData } from './Icon';

export const MOOD_ICONS: Record<Mood, IconData> = {
  calm: Relieved01Icon,
  happy: SmileIcon,
  moved: CryingIcon,
  bored: SleepingIcon,
  tense: GrimacingIcon,
};
