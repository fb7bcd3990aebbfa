const TEST_FILES = '\\.(test|spec)\\.tsx?$';

function forbidImport(name, importer, imported) {
  return {
    name,
    severity: 'error',
    from: { path: importer, pathNot: TEST_FILES },
    to: { path: imported },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImport(
      'product-excludes-tooling',
      '^(core|reader|backend|mobile)/',
      '^(dev|test|bench)/',
    ),
    forbidImport('core-is-independent', '^core/', '^(reader|backend|mobile)/'),
    forbidImport('reader-uses-core-only', '^reader/', '^(backend|mobile)/'),
    forbidImport('backend-excludes-app', '^backend/', '^mobile/'),
    forbidImport('app-excludes-server', '^mobile/', '^(backend|reader)/'),
    forbidImport('entry-selects-platform', '^mobile/(src/|App)', '^mobile/platform/'),
    forbidImport(
      'store-excludes-ui',
      '^mobile/src/store/',
      '^mobile/src/(screens|components|navigation)/',
    ),
    forbidImport('app-services-are-leaves', '^mobile/src/services/', '^mobile/src/(?!services/)'),
    forbidImport('components-exclude-screens', '^mobile/src/components/', '^mobile/src/screens/'),
    forbidImport('routes-use-services', '^backend/src/routes/', '^backend/src/db/'),
    forbidImport(
      'services-exclude-routes',
      '^backend/src/(services|integrations|lib)/',
      '^backend/src/routes/',
    ),
    forbidImport('db-is-a-leaf', '^backend/src/db/', '^backend/src/(routes|services)/'),
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST_FILES },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|node_modules|\\.cache|\\.expo)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
