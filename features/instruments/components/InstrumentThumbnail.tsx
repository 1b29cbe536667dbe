import { Image } from 'expo-image';

import type { Instrument } from '@/content';
import { getInstrumentImages } from '@/content/images';
import { radii, useTheme } from '@/shared/theme';

interface InstrumentThumbnailProps {
  instrument: Instrument;
  width?: number;
}

export function InstrumentThumbnail({ instrument, width = 84 }: InstrumentThumbnailProps) {
  const { colors } = useTheme();
  return (
    <Image
      alt=""
      source={getInstrumentImages(instrument).thumbnail}
      recyclingKey={instrument.id}
      style={{
        width,
        height: (width * 2) / 3,
        borderRadius: radii.small,
        backgroundColor: colors.imageBackground,
      }}
    />
  );
}
