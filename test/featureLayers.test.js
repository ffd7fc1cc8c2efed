import fs from 'node:fs';
import path from 'node:path';

const FEATURE_DIRECTORY = path.resolve('src/features');

function listImportedFeatures(feature) {
  const directory = path.join(FEATURE_DIRECTORY, feature);
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name))
    .flatMap((name) => {
      const specifiers =
        fs.readFileSync(path.join(directory, name), 'utf8').match(/(?<=from ')\.[^']*/g) ?? [];
      return specifiers.map(
        (specifier) =>
          path
            .relative(FEATURE_DIRECTORY, path.join(directory, name, '..', specifier))
            .split(path.sep)[0],
      );
    })
    .filter((name) => name !== '..' && name !== feature);
}

test.each(fs.readdirSync(FEATURE_DIRECTORY))('the %s feature is in no import cycle', (feature) => {
  const reachableFeatures = new Set(listImportedFeatures(feature));
  for (const name of reachableFeatures)
    listImportedFeatures(name).forEach((other) => reachableFeatures.add(other));
  expect(reachableFeatures).not.toContain(feature);
});
