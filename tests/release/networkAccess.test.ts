import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['app', 'content', 'features', 'modules', 'shared', 'shell'];

const SOURCE_PATHS = [
  'index.tsx',
  'AppRoot.tsx',
  ...SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((fileName) =>
      path.posix.join(directory, ...fileName.split(path.sep)),
    ),
  ),
].filter((sourcePath) => /\.(tsx?|swift|kt)$/.test(sourcePath) && !sourcePath.includes('.test.'));

function listPathsMatching(pattern: RegExp): string[] {
  return SOURCE_PATHS.filter((sourcePath) => pattern.test(readFileSync(sourcePath, 'utf8')));
}

it('has no source file that calls a network API', () => {
  const networkApi =
    /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|URLSession|HttpURLConnection|OkHttp)/;

  expect(listPathsMatching(networkApi)).toEqual([]);
});

it('has URLs only for the subscription pages of the two stores', () => {
  expect(listPathsMatching(/https?:\/\//)).toEqual([
    'features/subscription/services/createStoreBilling.ts',
  ]);
});
