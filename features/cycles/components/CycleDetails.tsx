import BookOpen from 'lucide-react-native/icons/book-open';
import TestTube from 'lucide-react-native/icons/test-tube';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';

import type { CycleType } from '@/content/cycles';
import { ListRow, Notice, RowGroup, SwitchRow } from '@/shared/components/ui';
import { spacing } from '@/shared/theme';

import type { CycleInput } from '../types';
import type { CycleResult } from '../utils/lookUpCycle';

const AIR_REMOVAL_DESCRIPTIONS: Record<CycleType, string> = {
  gravity: 'Steam enters at the top and slowly pushes the heavier air down and out the drain.',
  prevacuum: 'Vacuum pulses pull the air out first, so steam reaches the whole load quickly.',
};

interface CycleDetailsProps {
  input: CycleInput;
  result: CycleResult;
  onImplantChange: (hasImplant: boolean) => void;
}

export function CycleDetails({ input, result, onImplantChange }: CycleDetailsProps) {
  return (
    <>
      {input.loadType === 'unwrapped' && (
        <Notice
          tone="warning"
          title="Immediate-use sterilization"
          message="For urgent need only. Items get little or no drying, are used at once and are never stored."
        />
      )}
      {result.note ? <Notice message={result.note} /> : null}
      <RowGroup>
        <ListRow
          icon={TestTube}
          tone="warning"
          title="Biological indicator"
          subtitle={result.biRequirement}
        />
        <View style={styles.switchRow}>
          <SwitchRow
            title="Load has an implant"
            value={input.hasImplant}
            onChange={onImplantChange}
          />
        </View>
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Wind}
          tone="selection"
          title="Air removal"
          subtitle={`${AIR_REMOVAL_DESCRIPTIONS[input.cycleType]} The diagram shows chamber pressure; its dashed line is room pressure.`}
        />
        <ListRow
          icon={BookOpen}
          tone="selection"
          title="Source"
          subtitle={result.source ?? 'The IFUs of the sterilizer, the device and the packaging'}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
