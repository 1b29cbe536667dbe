import type { Content } from './loadContent';
import { checkReferences, checkUniqueValues } from './validators';

export function checkInstruments({ instruments }: Content): string[] {
  return instruments.flatMap(({ id, similarInstrumentIds }) => {
    const label = `instrument ${id} similarInstrumentIds`;
    return [
      ...checkReferences(label, similarInstrumentIds, instruments),
      ...checkUniqueValues(label, similarInstrumentIds),
      ...(similarInstrumentIds.includes(id) ? [`${label}: contains its own id`] : []),
    ];
  });
}
