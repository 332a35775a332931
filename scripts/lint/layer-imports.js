const path = require('node:path');

const FEATURES = ['reports', 'importing', 'backup', 'lock', 'licence'];

/** For each directory of src/, the directories that it may import besides lib. */
const ALLOWED_IMPORTS = {
  lib: [],
  domain: [],
  ports: ['domain'],
  text: ['domain'],
  books: ['domain', 'ports'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, ['domain', 'ports', 'books', 'text']])),
  ui: ['domain', 'ports', 'text'],
  screens: ['domain', 'ports', 'books', 'text', 'ui', ...FEATURES],
  shell: ['domain', 'ports', 'books', 'text', 'ui', 'screens', ...FEATURES],
  phone: ['domain', 'ports'],
};

/** The parts of src/books that write rows without checking the rules. */
const BOOKS_INTERNALS = /^books\/(sql\/|(record-audit|entries\/entry-writes|entries\/allocations)$)/;

/** Both paths are relative to src/, as arrays of segments. */
function findViolation([layer], importedSegments) {
  const [importedLayer] = importedSegments;
  if (importedLayer === layer || importedLayer === 'lib') return undefined;
  const importedPath = importedSegments.join('/');
  if (!ALLOWED_IMPORTS[layer]?.includes(importedLayer)) return `src/${layer} must not import ${importedPath}`;
  return BOOKS_INTERNALS.test(importedPath) ? 'Only src/books writes rows. Add a command there.' : undefined;
}

/** Creates a rule that keeps the relative imports of each directory of src/ within `ALLOWED_IMPORTS`. */
exports.createLayerImportsRule = (sourceDirectory) => {
  const splitPath = (filePath) => path.relative(sourceDirectory, filePath).split(path.sep);
  return {
    create: (context) => ({
      'Literal.source[value=/^\\./]'(node) {
        const importedPath = path.resolve(path.dirname(context.filename), node.value);
        const message = findViolation(splitPath(context.filename), splitPath(importedPath));
        if (message !== undefined) context.report({ node, message });
      },
    }),
  };
};
