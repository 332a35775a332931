const fs = require('node:fs');
const path = require('node:path');
const { preProcessFile } = require('typescript');

const SOURCE_EXTENSION = /\.tsx?$/;

/**
 * Returns the two siblings, each a directory or a module, that an import connects. An import of `a/c/y` from `a/b/x`
 * gives `a/b` and `a/c`.
 */
function getSiblingEdge(filePath, specifier) {
  const importer = filePath.replace(SOURCE_EXTENSION, '').split(path.sep);
  const imported = path.resolve(path.dirname(filePath), specifier).split(path.sep);
  const segmentCount = importer.findIndex((segment, index) => segment !== imported[index]) + 1;
  return [importer, imported].map((segments) => segments.slice(0, segmentCount).join(path.sep));
}

function buildImportGraph(sourceDirectory) {
  const graph = new Map();
  for (const fileName of fs.readdirSync(sourceDirectory, { recursive: true })) {
    if (!SOURCE_EXTENSION.test(fileName)) continue;
    const filePath = path.join(sourceDirectory, fileName);
    for (const { fileName: specifier } of preProcessFile(fs.readFileSync(filePath, 'utf8')).importedFiles) {
      if (!specifier.startsWith('.')) continue;
      const [from, to] = getSiblingEdge(filePath, specifier);
      graph.set(from, (graph.get(from) ?? new Set()).add(to));
    }
  }
  return graph;
}

/** Returns the nodes of the shortest path from `start` to `end`, or undefined if there is none. */
function findPath(graph, start, end) {
  const paths = new Map([[start, [start]]]);
  for (const [node, nodePath] of paths) {
    for (const next of graph.get(node) ?? []) {
      if (!paths.has(next)) paths.set(next, [...nodePath, next]);
    }
  }
  return paths.get(end);
}

/** Creates a rule against import cycles that pass through a directory, type imports included. */
exports.createNoImportCycleRule = (sourceDirectory) => {
  const graph = buildImportGraph(sourceDirectory);
  return {
    meta: { type: 'problem', messages: { cycle: 'Import cycle: {{cycle}}' } },
    create: (context) => ({
      'ImportDeclaration[source.value=/^\\./], ExportNamedDeclaration[source.value=/^\\./]'(node) {
        const [from, to] = getSiblingEdge(context.filename, node.source.value);
        const returnPath = findPath(graph, to, from);
        // A module's node has no extension, so only a directory's node exists on disk.
        if (!returnPath?.some((member) => fs.existsSync(member))) return;
        const cycle = [from, ...returnPath].map((member) => path.relative(sourceDirectory, member)).join(' → ');
        context.report({ node, messageId: 'cycle', data: { cycle } });
      },
    }),
  };
};
