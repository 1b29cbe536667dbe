import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';

import {
  Button,
  IconButton,
  NameDialog,
  Notice,
  Screen,
  SegmentedControl,
  type Choice,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import { useTrayEditor, type TraySource } from '../hooks/useTrayEditor';
import type { BuilderStep } from '../types';
import { AssembleStep } from './AssembleStep';
import { CheckResult } from './CheckResult';
import { IndicatorStep } from './IndicatorStep';
import { WeightGauge } from './WeightGauge';
import { WrapStep } from './WrapStep';

type BuilderView = BuilderStep | 'result';

const STEP_CHOICES: Choice<BuilderStep>[] = [
  { value: 'assemble', label: '1 Assemble' },
  { value: 'wrap', label: '2 Wrap' },
  { value: 'indicators', label: '3 Check' },
];

/** Short enough to share one row at 200% text size. */
const SHORT_STEP_CHOICES: Choice<BuilderStep>[] = [
  { value: 'assemble', label: 'Build' },
  { value: 'wrap', label: 'Wrap' },
  { value: 'indicators', label: 'Check' },
];

const NEXT_VIEWS: Record<BuilderStep, Choice<BuilderView>> = {
  assemble: { value: 'wrap', label: 'Wrap this tray' },
  wrap: { value: 'indicators', label: 'Place indicators' },
  indicators: { value: 'result', label: 'Check' },
};

export function TrayBuilder(source: TraySource) {
  const { isLargeText } = useTheme();
  const { name, isStored, draft, dispatch, saveTray, removedInstrumentCount } =
    useTrayEditor(source);
  const [view, setView] = useState<BuilderView>('assemble');
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(false);
  const saveLabel = isStored ? 'Save changes' : 'Save as My Tray';
  const openNameDialog = () => setIsNameDialogOpen(true);

  // Large text leaves no room to pin the gauge, so it scrolls with the count sheet.
  const subheader = (
    <>
      <SegmentedControl
        label="Step"
        choices={isLargeText ? SHORT_STEP_CHOICES : STEP_CHOICES}
        value={view === 'result' ? 'indicators' : view}
        onChange={setView}
      />
      {view === 'assemble' && !isLargeText && <WeightGauge draft={draft} />}
    </>
  );
  const footer =
    view === 'result' ? (
      <Button label={saveLabel} onPress={openNameDialog} />
    ) : (
      <Button label={NEXT_VIEWS[view].label} onPress={() => setView(NEXT_VIEWS[view].value)} />
    );

  return (
    <>
      <Screen
        title={name}
        headerRight={<IconButton icon={Save} label="Save tray" onPress={openNameDialog} />}
        subheader={subheader}
        footer={footer}
        isScrollable={view === 'indicators' || view === 'result'}
        scrollKey={view}
      >
        {view === 'assemble' && (
          <AssembleStep draft={draft} dispatch={dispatch}>
            {isLargeText && <WeightGauge draft={draft} />}
            {removedInstrumentCount > 0 && (
              <Notice
                tone="warning"
                message={`We left out ${formatCount(removedInstrumentCount, 'instrument')} that Traywise no longer lists.`}
              />
            )}
          </AssembleStep>
        )}
        {view === 'wrap' && <WrapStep draft={draft} dispatch={dispatch} />}
        {view === 'indicators' && <IndicatorStep draft={draft} dispatch={dispatch} />}
        {view === 'result' && <CheckResult draft={draft} onOpenStep={setView} />}
      </Screen>
      {isNameDialogOpen && (
        <NameDialog
          title={saveLabel}
          initialName={name}
          onSave={saveTray}
          onClose={() => setIsNameDialogOpen(false)}
        />
      )}
    </>
  );
}
