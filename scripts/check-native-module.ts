/**
 * Checks modules/store-billing without a native toolchain: tree-sitter parses the Swift and Kotlin
 * sources, and autolinking must resolve the module. A wrong API name or type is not detected.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules', 'store-billing');
const SHARED_DEFINITIONS = [
  'Name("StoreBilling")',
  'AsyncFunction("queryProducts")',
  'AsyncFunction("launchPurchase")',
  'AsyncFunction("queryPurchases")',
  'AsyncFunction("finishPurchase")',
  '"onPurchasesChanged"',
];

const TARGETS = [
  {
    platform: 'apple',
    language: 'swift',
    sourceDirectory: 'ios',
    extension: '.swift',
    moduleClass: 'StoreBillingModule',
    definitions: [...SHARED_DEFINITIONS, 'AsyncFunction("syncPurchases")'],
  },
  {
    platform: 'android',
    language: 'kotlin',
    sourceDirectory: 'android/src',
    extension: '.kt',
    moduleClass: 'expo.modules.storebilling.StoreBillingModule',
    definitions: [...SHARED_DEFINITIONS, '"onActivityResumed"'],
  },
];

type Target = (typeof TARGETS)[number];

/** tree-sitter recovers from an error with an ERROR node or a zero-width missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [node];
  return node.children().flatMap(findErrorNodes);
}

function checkSources({ language, sourceDirectory, extension, definitions }: Target): string[] {
  const directory = path.join(MODULE_DIRECTORY, sourceDirectory);
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => ({
      fileName,
      source: readFileSync(path.join(directory, fileName), 'utf8'),
    }));

  const syntaxErrors = files.flatMap(({ fileName, source }) =>
    findErrorNodes(parse(language, source).root()).map(
      (node) => `${fileName}:${node.range().start.line + 1}: ${language} syntax error`,
    ),
  );
  const missingDefinitions = definitions
    .filter((definition) => !files.some(({ source }) => source.includes(definition)))
    .map((definition) => `No ${language} source contains ${definition}`);
  return [...syntaxErrors, ...missingDefinitions];
}

function checkAutolinking({ platform, moduleClass }: Target): string[] {
  const output = execFileSync(
    'npx',
    ['--no', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8', shell: process.platform === 'win32' },
  );
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const resolvedModule = modules.find(({ packageName }) => packageName === 'store-billing');
  return JSON.stringify(resolvedModule ?? null).includes(`"${moduleClass}"`)
    ? []
    : [`Autolinking did not resolve ${moduleClass} for platform ${platform}`];
}

registerDynamicLanguage({ swift, kotlin });
for (const target of TARGETS) {
  const errors = [...checkSources(target), ...checkAutolinking(target)];
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`${target.platform}: the ${target.language} sources parse and the module links`);
  }
}
