/** For each layer of `src/`, the other layers that it may import. */
const ALLOWED_LAYERS = {
  domain: [],
  ports: ['domain'],
  store: ['ports', 'domain'],
  services: ['store', 'ports', 'domain', 'i18n'],
  adapters: ['ports', 'domain'],
  i18n: ['domain'],
  ui: ['domain'],
  screens: ['services', 'ports', 'domain', 'ui', 'i18n'],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-layer`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-stand-ins-in-release', from: {}, to: { path: '^(dev|test|bench)/' } },
  { name: 'no-server-in-app', from: { pathNot: '^server/' }, to: { path: '^server/' } },
  {
    name: 'server-shares-only-domain',
    from: { path: '^(server|contract)/' },
    to: { path: '^(src|modules)/', pathNot: '^src/domain/' },
  },
  {
    name: 'no-react-below-screens',
    from: { path: '^(src/(domain|ports|store|services|i18n)|contract|server)/' },
    to: { path: 'node_modules/(react|expo)' },
  },
  { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
