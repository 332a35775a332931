// The project's own rules, which .oxlintrc.json enables.
const path = require('node:path');
const { createLayerImportsRule } = require('./layer-imports');
const { createNoImportCycleRule } = require('./no-import-cycle');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Creates a rule that reports each node that matches one of `selectors`. */
function createSyntaxRule(message, ...selectors) {
  return { create: (context) => ({ [selectors.join(', ')]: (node) => context.report({ node, message }) }) };
}

module.exports = {
  meta: { name: 'local' },
  rules: {
    'layer-imports': createLayerImportsRule(SOURCE_DIRECTORY),
    'no-import-cycle': createNoImportCycleRule(SOURCE_DIRECTORY),
    'no-database-access': createSyntaxRule(
      'Only src/books runs SQL. Add a query or a command there.',
      'MemberExpression[property.name=/^(db|driver|query)$/]',
      'ObjectPattern > Property[key.name=/^(db|driver)$/]',
    ),
    'no-device-modules': createSyntaxRule(
      'Only src/phone imports device modules. Use a port.',
      'Literal.source[value=/^(expo-(?!status-bar$)|@op-engineering|react-native-(quick|nitro)-)/]',
    ),
    'no-compiler-opt-out': createSyntaxRule(
      'The React Compiler must compile every component and hook.',
      'ExpressionStatement[directive=/^use no /]',
    ),
    'no-mount-scoped-state': createSyntaxRule(
      'Use useRouteState: a reused screen would keep this state for the next customer.',
      'CallExpression[callee.name=/^use(State|Reducer|Form)$/]',
    ),
    'no-indirect-env': createSyntaxRule(
      'Write process.env.NAME, which is the only form that Expo inlines.',
      'MemberExpression[computed=true][object.object.name="process"][object.property.name="env"]',
      'VariableDeclarator[init.object.name="process"][init.property.name="env"]',
    ),
  },
};
