const SERVER = 'apps/server/src';
const APP = 'apps/mobile/src';
const TESTS = ['[.]test[.]tsx?$', `^${SERVER}/(test|system-tests)/`];

/**
 * Rules for the folders in `base`, given from the top down with those of one level in one string. Each imports only
 * from levels below its own, and each must be listed. `.` stands for the files that lie in `base` itself.
 */
function layers(base, ...levels) {
  const paths = levels.map((level) =>
    level.split(' ').map((name) => `^${base}/${name === '.' ? '[^/]+$' : `${name}/`}`),
  );
  const direction = paths.flatMap((level, index) =>
    level.map((path) => ({
      name: 'import-downward-only',
      from: { path },
      to: { path: `^${base}/`, pathNot: [path, ...paths.slice(index + 1).flat()] },
    })),
  );
  return [
    ...direction,
    { name: 'folder-has-no-level', from: {}, to: { path: `^${base}/`, pathNot: paths.flat() } },
  ];
}

const rules = [
  ...layers(SERVER, 'cli', '.', 'backoffice demo backup', 'modules', 'platform', 'schema'),
  ...layers(`${SERVER}/modules`, 'moderation', 'board', 'guide jobs tickets', 'members'),
  ...layers(`${SERVER}/modules/board`, 'saved', 'ads', 'search', 'views', 'photos'),
  ...layers(
    `${SERVER}/modules/guide`,
    'home feed favourites',
    'banners city comments directory emergency events leisure news photo-reports reviews weather',
    'posts',
  ),
  ...layers(`${SERVER}/modules/guide/feed`, '.', 'reading'),
  ...layers(`${SERVER}/modules/members`, 'sign-in notices blocks policies posts', 'accounts', 'audit'),
  ...layers(`${SERVER}/modules/board/search`, '.', 'proposal', 'finding', 'live', 'memory', 'reader'),
  ...layers(`${SERVER}/platform`, 'pages', 'http database photo-store', '.', 'language'),
  ...layers(`${SERVER}/demo`, 'sample-ads sample-city', '.'),
  ...layers(`${SERVER}/schema`, '. migrations'),
  ...layers(APP, 'app', 'pages', 'components', 'hooks', 'lib', 'theme'),
  ...layers(`${APP}/pages/[^/]+`, '.', 'view', 'components', 'business', 'services', 'types'),
  ...layers(`${APP}/components`, 'ads discussion jobs tickets', 'gallery guide map', '.'),
  ...layers(`${APP}/hooks`, 'ads discussion guide jobs tickets', '.'),
  ...layers(
    `${APP}/lib`,
    'drafts notices',
    'ads discussion forms guide jobs tickets',
    'member',
    'store',
    'api',
    'location push rules session',
    '.',
    'intl',
  ),
  ...layers('packages/contract/src', 'routes', 'board guide members', 'common', 'texts'),

  { name: 'no-folder-cycle', scope: 'folder', from: {}, to: { circular: true } },
  {
    name: 'search-through-its-index',
    from: { pathNot: `^${SERVER}/modules/board/search/` },
    to: { path: `^${SERVER}/modules/board/search/`, pathNot: 'search/index[.]ts$' },
  },
  { name: 'migrations-are-frozen', from: { path: '/migrations/' }, to: { pathNot: '/migrations/' } },
  {
    name: 'pages-stand-alone',
    from: { path: `^${APP}/pages/([^/]+)/` },
    to: { path: `^${APP}/pages/`, pathNot: `^${APP}/pages/$1/` },
  },
  {
    name: 'shared-components-call-no-endpoint',
    from: { path: `^${APP}/components/` },
    to: { path: '[.]service[.]ts$', reachable: true },
  },
  {
    name: 'app-carries-no-server-texts',
    from: { path: `^${APP}/` },
    to: { path: '/texts/[^/]+/server', reachable: true },
  },
  { name: 'contract-stands-alone', from: { path: '^packages/' }, to: { path: '^apps/' } },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    includeOnly: '^(apps|packages)/[^/]+/src/',
    exclude: TESTS,
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], extensions: ['.ts', '.tsx'] },
  },
};
