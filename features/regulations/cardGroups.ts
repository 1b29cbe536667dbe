import type { LucideIcon } from 'lucide-react-native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { CardBody } from '@/content';

interface CardGroup {
  name: string;
  shortName: string;
  description: string;
  icon: LucideIcon;
}

export const CARD_BODIES: readonly CardBody[] = ['standards', 'safety', 'device', 'infection'];

export const CARD_GROUPS: Record<CardBody, CardGroup> = {
  standards: {
    name: 'Processing standards',
    shortName: 'Standards',
    description: 'Sterilization, endoscopes and packaging',
    icon: BookMarked,
  },
  safety: {
    name: 'Worker safety',
    shortName: 'Safety',
    description: 'Bloodborne pathogens, PPE and chemicals',
    icon: HardHat,
  },
  device: {
    name: 'Medical devices',
    shortName: 'Devices',
    description: 'Reprocessing, single-use devices and recalls',
    icon: Stethoscope,
  },
  infection: {
    name: 'Infection prevention',
    shortName: 'Infection',
    description: 'Disinfection, quality indicators and records',
    icon: ShieldCheck,
  },
};
