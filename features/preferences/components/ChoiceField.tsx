import { AppText, Column, SegmentedControl, type ChoiceGroupProps } from '@/shared/components/ui';

export function ChoiceField<Value>(props: ChoiceGroupProps<Value>) {
  return (
    <Column gap="sm">
      <AppText variant="subtitle">{props.label}</AppText>
      <SegmentedControl {...props} />
    </Column>
  );
}
