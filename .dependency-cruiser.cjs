const layers = ['model', 'catalog', 'filter', 'lists', 'policy', 'history', 'insights', 'app'];
const folders = (names) => `^src/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...layers.map((layer, position) =>
      forbid(
        `${layer}-imports-only-earlier-layers`,
        { path: folders([layer]) },
        { path: folders([...layers.slice(position + 1), 'ui', 'phone']) },
      ),
    ),
    forbid('ui-knows-no-adapter', { path: '^src/ui/' }, { path: '^(src/phone|modules)/' }),
    forbid('adapters-know-no-ui', { path: '^src/phone/' }, { path: '^src/ui/' }),
    forbid(
      'logic-runs-without-react-native',
      { path: folders(layers) },
      { path: 'node_modules/(react|expo|@expo|@react-)' },
    ),
    forbid(
      'release-holds-no-tooling',
      { path: '^(src/|modules/|index\\.)' },
      { path: '^(dev|test|e2e|bench|tools|server)/' },
    ),
    forbid('app-needs-no-node', { path: '^src/' }, { dependencyTypes: ['core'] }),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
