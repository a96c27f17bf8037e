// Fails when a source map given as an argument lists a file from dev/ or test/.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert(sources.includes('/createApp.tsx'), `${sourceMapPath} does not list sources relative to the project root`);

  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(developmentSources, [], `${sourceMapPath} lists ${developmentSources.join(', ')}`);
  console.log(`${sourceMapPath}: ${sources.length} sources, none from dev/ or test/`);
}
