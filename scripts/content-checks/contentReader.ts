import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod/v3';

/** A validated record and its file, as a POSIX path relative to the root directory. */
type WithFilePath<Value> = Value & { filePath: string };

/** Reads files under `rootDirectory`, collecting read and schema errors in `failures`. */
export class ContentReader {
  readonly failures: string[] = [];

  constructor(private readonly rootDirectory: string) {}

  /** Returns the valid records of a JSON array, so one invalid record does not mask the rest. */
  readRecords<Value>(filePath: string, schema: z.ZodType<Value>): WithFilePath<Value>[] {
    return this.readArray(filePath).flatMap((record, index) => {
      const result = schema.safeParse(record);
      if (result.success) return [{ ...result.data, filePath }];
      for (const issue of result.error.issues) {
        this.failures.push(
          `${[`${filePath}[${index}]`, ...issue.path].join('.')}: ${issue.message}`,
        );
      }
      return [];
    });
  }

  /** Returns the valid records of every JSON file under `directory`, recursively. */
  readDirectoryRecords<Value>(directory: string, schema: z.ZodType<Value>): WithFilePath<Value>[] {
    return this.listFiles(directory, '.json').flatMap((filePath) =>
      this.readRecords(filePath, schema),
    );
  }

  /** Maps the path of every WebP file under `directory` to its size in bytes. */
  readImageSizes(directory: string): Map<string, number> {
    return new Map(
      this.listFiles(directory, '.webp').map((filePath) => [
        filePath,
        statSync(this.resolvePath(filePath)).size,
      ]),
    );
  }

  private readArray(filePath: string): unknown[] {
    try {
      const value: unknown = JSON.parse(readFileSync(this.resolvePath(filePath), 'utf8'));
      if (Array.isArray(value)) return value;
      this.failures.push(`${filePath}: expected a JSON array`);
    } catch (error) {
      this.failures.push(`${filePath}: ${String(error)}`);
    }
    return [];
  }

  private listFiles(directory: string, extension: string): string[] {
    if (!existsSync(this.resolvePath(directory))) return [];
    return readdirSync(this.resolvePath(directory), { recursive: true, encoding: 'utf8' })
      .filter((entry) => entry.endsWith(extension))
      .map((entry) => path.posix.join(directory, ...entry.split(path.sep)))
      .sort();
  }

  private resolvePath(relativePath: string): string {
    return path.join(this.rootDirectory, relativePath);
  }
}
