import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import type { InstrumentFamily } from './model';
import { renderInstrument } from './rendering/compose-image';
import { writeAssets, writeContactSheet } from './rendering/output-files';

const USAGE =
  'Usage: render-instruments (<id>... | --all | --family <name> [<id>...]) [--sheet <output.png> [--draft]]';

async function loadBuilders(familyDirectory: string, familyName: string | undefined) {
  const fileNames = familyName
    ? [`${familyName}.ts`]
    : (await readdir(familyDirectory)).filter((name) => /^[\w-]+\.ts$/.test(name));
  const builders = new Map<string, InstrumentFamily[string]>();
  for (const fileName of fileNames) {
    const moduleUrl = pathToFileURL(path.join(familyDirectory, fileName)).href;
    const { instruments }: { instruments?: InstrumentFamily } = await import(moduleUrl);
    if (!instruments) throw new TypeError(`${fileName} does not export "instruments"`);
    for (const [id, createModel] of Object.entries(instruments)) {
      if (builders.has(id)) throw new Error(`Duplicate instrument id "${id}" in ${fileName}`);
      builders.set(id, createModel);
    }
  }
  return builders;
}

export async function runCli(args: string[], projectRoot: string): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      all: { type: 'boolean' },
      draft: { type: 'boolean', default: false },
      family: { type: 'string' },
      sheet: { type: 'string' },
    },
  });
  const hasSelection = positionals.length > 0 || values.all || values.family;
  if (!hasSelection || (values.draft && !values.sheet)) throw new Error(USAGE);

  sharp.concurrency(1);
  const builders = await loadBuilders(
    path.join(projectRoot, 'scripts/instruments/families'),
    values.family,
  );
  const sheetImages = new Map<string, Buffer>();
  for (const id of positionals.length > 0 ? positionals : builders.keys()) {
    const createModel = builders.get(id);
    if (!createModel) {
      throw new RangeError(
        `Unknown id "${id}"; expected one of: ${[...builders.keys()].join(', ')}`,
      );
    }
    const startTime = performance.now();
    const rendered = await renderInstrument(createModel(), values.draft);
    const report = [
      id.padEnd(8),
      `lengthMm=${rendered.lengthMm.toFixed(0)}`,
      `weightGrams=${rendered.weightGrams.toFixed(0)}`,
    ];
    if (!values.draft) {
      const sizes = await writeAssets(path.join(projectRoot, 'assets/instruments'), id, rendered);
      report.push(`imageBytes=${sizes.imageBytes}`, `thumbnailBytes=${sizes.thumbnailBytes}`);
    }
    sheetImages.set(id, rendered.image);
    console.log(...report, `seconds=${((performance.now() - startTime) / 1000).toFixed(1)}`);
  }
  if (values.sheet) await writeContactSheet(values.sheet, sheetImages);
}
