/** Fails if a production bundle holds development code or exceeds the bytecode budget. */
import assert from 'node:assert/strict';

import { MAX_BYTECODE_BYTES, readBundles } from './bundle/readBundles';

const DEVELOPMENT_PATH = /^\/?(dev|tests|scripts)\//;

for (const { platform, bytecodeBytes, sourcePaths } of readBundles()) {
  assert(
    sourcePaths.some((sourcePath) => /^\/?modules\/store-billing\//.test(sourcePath)),
    `The ${platform} source map does not list modules/store-billing relative to the project root`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath)),
    [],
    `The ${platform} bundle contains development files`,
  );
  assert(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${bytecodeBytes} bytes, above ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${bytecodeBytes} bytes of bytecode and no development file`);
}
