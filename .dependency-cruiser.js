const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });
const atRunTime = { dependencyTypesNot: ['type-only'] };

export default {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: atRunTime }),
    forbid('source-never-imports-dev-or-tests', '^\\w+/src/', { path: '^(\\w+/(dev|test)|e2e|bench)/' }),
    forbid('contract-stands-alone', '^contract/', { path: '^(server|app)/' }),
    forbid('app-and-server-meet-in-the-contract', '^(app|server)/src/', {
      path: '^(app|server)/',
      pathNot: '^$1/',
    }),
    forbid('features-never-import-each-other', '^(app|server)/src/features/([^/]+)/', {
      path: '^$1/src/features/',
      pathNot: '^$1/src/features/$2/',
    }),
    forbid('only-entries-import-entries', '^(app|server)/src/(?!app/|bundles/|commands/)\\w+/', {
      path: '^(app/src/(app|bundles)/|server/src/(main|start|modules)\\.ts)',
    }),
    forbid('core-never-imports-features', '^(app|server)/src/core/', { path: '^$1/src/features/' }),
    forbid('the-base-knows-no-product', '^(app|server)/src/(platform|api|device|ui)/', {
      path: '^$1/src/(core|features)/',
    }),
    forbid('the-app-takes-only-types-from-the-endpoint-table', '^app/src/', {
      path: '^(contract/src/api|node_modules/zod)/',
      ...atRunTime,
    }),
    forbid('the-app-imports-icons-one-by-one', '^app/src/', {
      path: 'lucide-react-native\\.\\w+$',
      ...atRunTime,
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
