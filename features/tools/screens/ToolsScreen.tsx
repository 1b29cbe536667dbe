import { router } from 'expo-router';
import Beaker from 'lucide-react-native/icons/beaker';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { INSTRUMENTS } from '@/content';
import { canUsePaidFeatures, useAccess } from '@/features/subscription';
import { ListCard, Section, TabScreen, ToolDisclaimer } from '@/shared/components/ui';

const TOOL_SECTIONS = [
  {
    title: 'Trainers',
    tone: 'primary',
    tools: [
      {
        title: 'Instrument ID',
        subtitle: `Look up ${INSTRUMENTS.length} instruments and quiz yourself on the look-alikes`,
        icon: Scissors,
        href: '/instruments',
      },
      {
        title: 'Tray Builder',
        subtitle: 'Assemble a set, wrap it and place the indicators',
        icon: Layers,
        href: '/trays',
      },
    ],
  },
  {
    title: 'Calculators',
    tone: 'selection',
    tools: [
      {
        title: 'Cycle Calculator',
        subtitle: 'Steam exposure, dry times and biological indicators',
        icon: Thermometer,
        href: '/cycle-calculator',
      },
      {
        title: 'Dilution Calculator',
        subtitle: 'Mixing amounts, contact times and safety data',
        icon: Beaker,
        href: '/dilution',
      },
    ],
  },
] as const;

export function ToolsScreen() {
  const isLocked = !canUsePaidFeatures(useAccess());
  return (
    <TabScreen title="Tools" subtitle="Practice the hands-on side of the department">
      {TOOL_SECTIONS.map(({ title, tone, tools }) => (
        <Section key={title} title={title}>
          {tools.map(({ href, ...tool }) => (
            <ListCard
              key={href}
              {...tool}
              tone={tone}
              isLocked={isLocked}
              onPress={() => router.push(href)}
            />
          ))}
        </Section>
      ))}
      <ToolDisclaimer />
    </TabScreen>
  );
}
