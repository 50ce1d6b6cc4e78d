const TEST = '(\\.test\\.tsx?$|/(test|__mocks__)/)';

/** Which of our packages each part may import. */
const ALLOWED = {
  'packages/domain': [],
  'packages/contract': ['domain'],
  'packages/api-client': ['domain', 'contract'],
  'packages/stand-ins': ['domain', 'contract', 'api-client'],
  'packages/ui-kit': [],
  'apps/server': ['domain', 'contract'],
  'apps/mobile': ['domain', 'contract', 'api-client', 'ui-kit'],
};

const oneWay = Object.entries(ALLOWED).map(([part, packages]) => ({
  name: `${part.split('/')[1]}-imports`,
  severity: 'error',
  from: { path: `^${part}/`, pathNot: TEST },
  to: {
    path: '^(apps|packages)/',
    pathNot: [part, ...packages.map((name) => `packages/${name}`)].map((p) => `^${p}/`),
  },
}));

export default {
  forbidden: [
    ...oneWay,
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true },
    },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^packages/domain/', pathNot: TEST },
      to: { pathNot: ['^packages/domain/', 'node_modules/(@?date-fns|zod)/'] },
    },
    {
      name: 'services-know-no-routes',
      severity: 'error',
      from: { path: '^apps/server/src/(services|db)/' },
      to: { path: '^apps/server/src/(routes|pages|middleware|cli)/' },
    },
    {
      name: 'store-knows-no-screens',
      severity: 'error',
      from: { path: '^apps/mobile/src/store/', pathNot: TEST },
      to: { path: '^apps/mobile/src/(components|screens|navigation)/' },
    },
    {
      name: 'shared-parts-know-no-screens',
      severity: 'error',
      from: { path: '^apps/mobile/src/(components|navigation/params)/', pathNot: TEST },
      to: { path: '^apps/mobile/src/screens/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
