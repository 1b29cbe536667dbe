import { useController, useFormContext, useWatch } from 'react-hook-form';

import {
  AdaptiveRow,
  Caption,
  Column,
  SegmentedControl,
  type Choice,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { describeRatio } from '../utils/dilutionText';
import { ratioFieldsSchema, type RatioValues } from '../utils/formSchemas';
import { createRatioValues } from '../utils/formValues';
import { DecimalField } from './FormFields';

const MODE_CHOICES: Choice<RatioValues['mode']>[] = [
  { value: 'parts', label: 'Parts' },
  { value: 'ouncesPerGallon', label: 'Oz per gallon' },
];

/** Edits the `ratio` field of the enclosing form. `hasSummary` spells the ratio out below it. */
export function RatioFields({ hasSummary }: { hasSummary?: boolean }) {
  const { isLargeText } = useTheme();
  const { setValue } = useFormContext();
  const { field: mode } = useController({
    name: 'ratio.mode',
    rules: { deps: ['ratio.concentrateParts', 'ratio.waterParts', 'ratio.ouncesPerGallon'] },
  });
  const ratio = ratioFieldsSchema.safeParse(useWatch({ name: 'ratio' })).data;

  /** Carries the ratio into the other format, so that switching does not change the result. */
  function changeMode(nextMode: RatioValues['mode']) {
    if (ratio && nextMode !== mode.value) setValue('ratio', createRatioValues(ratio));
    mode.onChange(nextMode);
  }

  return (
    <>
      <SegmentedControl
        label="Ratio format"
        choices={MODE_CHOICES}
        value={mode.value}
        onChange={changeMode}
      />
      {mode.value === 'parts' ? (
        <AdaptiveRow gap="md" align="flex-start">
          <Column grow={!isLargeText}>
            <DecimalField name="ratio.concentrateParts" label="Concentrate parts" />
          </Column>
          <Column grow={!isLargeText}>
            <DecimalField name="ratio.waterParts" label="Water parts" />
          </Column>
        </AdaptiveRow>
      ) : (
        <DecimalField name="ratio.ouncesPerGallon" label="Ounces per gallon of water" suffix="oz" />
      )}
      {hasSummary && ratio && <Caption>{describeRatio(ratio)}</Caption>}
    </>
  );
}
