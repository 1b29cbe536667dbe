import { formatEstimatedWeight, formatLength } from './instrumentLabels';

it.each([
  [140, '14\u00a0cm', '5½\u00a0in'],
  [146, '14.6\u00a0cm', '5¾\u00a0in'],
  [152, '15.2\u00a0cm', '6\u00a0in'],
])('formats %i mm as %s or %s', (lengthMm, metricText, usText) => {
  expect(formatLength(lengthMm, 'metric')).toBe(metricText);
  expect(formatLength(lengthMm, 'us')).toBe(usText);
});

it('labels a weight as an estimate in either unit', () => {
  expect(formatEstimatedWeight(57, 'metric')).toBe('About 57 g (estimate)');
  expect(formatEstimatedWeight(57, 'us')).toBe('About 2.0 oz (estimate)');
});
