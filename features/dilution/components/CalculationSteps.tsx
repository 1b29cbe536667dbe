import { AppText, Caption, Card, Section } from '@/shared/components/ui';

import type { DilutionInput } from '../types';
import { getCalculationSteps } from '../utils/dilutionText';
import { NumberedItem } from './NumberedItem';

export function CalculationSteps({ input }: { input: DilutionInput }) {
  return (
    <Section title="Work it by hand" description="The exam allows no calculator.">
      <Card>
        {getCalculationSteps(input).map(({ title, equation }, index) => (
          <NumberedItem key={title} number={index + 1}>
            <Caption>{title}</Caption>
            <AppText weight="medium">{equation}</AppText>
          </NumberedItem>
        ))}
      </Card>
    </Section>
  );
}
