import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/theme';

import { AppText } from './AppText';
import { AdaptiveRow, Column, Divider } from './Layout';

export interface Fact {
  label: string;
  value: string;
}

/** A two-column table of labels and values. */
export function FactList({ facts }: { facts: readonly Fact[] }) {
  const { isLargeText } = useTheme();
  return (
    <Column gap="md">
      {facts.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <AdaptiveRow accessible gap={isLargeText ? 'xs' : 'md'} align="flex-start">
            <AppText color="onSurfaceVariant" style={!isLargeText && styles.label}>
              {label}
            </AppText>
            <AppText weight="medium" style={!isLargeText && styles.value}>
              {value}
            </AppText>
          </AdaptiveRow>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 4 }, value: { flex: 5 } });
