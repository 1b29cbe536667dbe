import type { Instrument } from '@/content';
import { ListRow } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { InstrumentThumbnail } from './InstrumentThumbnail';

interface InstrumentRowProps {
  instrument: Instrument;
  subtitle?: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function InstrumentRow({ instrument, ...rowProps }: InstrumentRowProps) {
  const { isLargeText } = useTheme();
  const thumbnail = <InstrumentThumbnail instrument={instrument} />;
  return (
    <ListRow title={instrument.name} leading={thumbnail} {...rowProps}>
      {isLargeText && thumbnail}
    </ListRow>
  );
}
