import path from 'node:path';

// The dynamic import loads scripts/instruments as ES modules. Compiled to CommonJS, every call
// between its modules goes through an export getter, which slows the distance functions down.
import('./instruments/cli')
  .then(({ runCli }) => runCli(process.argv.slice(2), path.resolve(__dirname, '..')))
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
