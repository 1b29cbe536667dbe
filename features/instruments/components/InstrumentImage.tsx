import type { Instrument } from '@/content';
import { getInstrumentImages } from '@/content/images';
import { EnlargeableImage } from '@/shared/components/ui';

export function InstrumentImage({ instrument }: { instrument: Instrument }) {
  return (
    <EnlargeableImage
      source={getInstrumentImages(instrument).image}
      accessibilityLabel={`${instrument.name}, with magnified views of its working end.`}
    />
  );
}
