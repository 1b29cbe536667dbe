import type { Content } from './loadContent';

const INSTRUMENT_DIRECTORY = 'assets/instruments';
const MAX_INSTRUMENT_BYTES = 6_000_000;

export function checkImages({ questions, instruments, imageSizes }: Content): string[] {
  const checkImageExists = (label: string, filePath: string) =>
    imageSizes.has(filePath) ? [] : [`${label} imageRef: missing file ${filePath}`];

  return [
    ...questions.flatMap(({ id, imageRef }) =>
      imageRef ? checkImageExists(`question ${id}`, `assets/questions/${imageRef}.webp`) : [],
    ),
    ...instruments.flatMap(({ id, imageRef }) => [
      ...checkImageExists(`instrument ${id}`, `${INSTRUMENT_DIRECTORY}/${imageRef}.webp`),
      ...checkImageExists(
        `instrument ${id}`,
        `${INSTRUMENT_DIRECTORY}/thumbnails/${imageRef}.webp`,
      ),
    ]),
    ...checkInstrumentImageSize(imageSizes),
  ];
}

function checkInstrumentImageSize(imageSizes: Map<string, number>): string[] {
  const totalBytes = [...imageSizes]
    .filter(([filePath]) => filePath.startsWith(`${INSTRUMENT_DIRECTORY}/`))
    .reduce((sum, [, byteCount]) => sum + byteCount, 0);
  return totalBytes <= MAX_INSTRUMENT_BYTES
    ? []
    : [
        `${INSTRUMENT_DIRECTORY}: found ${totalBytes} bytes, expected at most ${MAX_INSTRUMENT_BYTES}`,
      ];
}
