// Fails if a phone bundle in dist/ holds anything from dev/ or test/, going by its source map.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

const NOT_SHIPPED = /^\/(dev|test)\/|^\/(?!node_modules).*\.test\.ts$/;

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')) as IndexMap).sections)
    .flatMap((section) => section.map.sources);

  // Otherwise a change in how the maps spell paths would let everything pass.
  assert(sources.includes('/device/phoneServices.ts'), `The ${platform} map lacks the services`);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
