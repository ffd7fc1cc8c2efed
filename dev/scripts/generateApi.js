const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./processes');

const CONSTRAINT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'maxItems',
  'x-minAge',
];

/** Maps the values of `object`, and drops those that become undefined or empty. */
function mapToNonEmpty(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object ?? {})
      .map(([key, value]) => [key, mapValue(value)])
      .filter(([, value]) => value && Object.keys(value).length > 0),
  );
}

function extractFieldConstraints(property) {
  return Object.fromEntries(
    Object.entries({ ...property.items, ...property.anyOf?.[0], ...property })
      .filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword))
      .map(([keyword, value]) => [keyword.replace('x-', ''), value]),
  );
}

/** The enums and limits that forms need at run time. */
function extractConstraints({ components: { schemas } }) {
  return {
    enums: mapToNonEmpty(schemas, (schema) => schema.enum),
    fields: mapToNonEmpty(schemas, (schema) =>
      mapToNonEmpty(schema.properties, extractFieldConstraints),
    ),
  };
}

async function generateFiles() {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const documentText = execFileSync(PYTHON_PATH, ['-m', 'dev.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = await generateTypes(documentText, { defaultNonNullable: false });
  return {
    'server/openapi.json': documentText,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
    'src/api/constraints.json': `${JSON.stringify(extractConstraints(JSON.parse(documentText)), null, 2)}\n`,
  };
}

/** With --check, stale files are reported instead of rewritten. */
async function main() {
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale; run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

main();
