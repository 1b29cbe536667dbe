import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const MAX_BYTECODE_BYTES = 7_000_000;

export interface Bundle {
  platform: string;
  bytecodeBytes: number;
  /** The paths in the bundle's source map. */
  sourcePaths: string[];
}

/** Reads the output of `npm run build`. */
export function readBundles(): Bundle[] {
  return ['ios', 'android'].map((platform) => {
    const directory = `dist/_expo/static/js/${platform}`;
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`No Hermes bytecode in ${directory}`);
    const bytecodePath = path.join(directory, fileName);
    const sourceMap: { sources: string[] } = JSON.parse(
      readFileSync(`${bytecodePath}.map`, 'utf8'),
    );
    return { platform, bytecodeBytes: statSync(bytecodePath).size, sourcePaths: sourceMap.sources };
  });
}
