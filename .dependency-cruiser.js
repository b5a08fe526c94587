import { globSync } from 'node:fs';
import { basename, dirname } from 'node:path';

/**
 * The subfolders of each folder, from top to bottom. A folder may import only the siblings that
 * follow it here. One that is not listed may import none, and none may import it.
 */
const TOP_TO_BOTTOM = {
  '.': 'bench tools apps packages',
  bench: 'company latency reads scale pipeline matching server',

  // Only for the app's tests, which start the server. ESLint refuses any other import.
  apps: 'mobile api',

  'apps/api': 'test dev src',
  'apps/api/src': 'app web account trips progress context people platform',
  'apps/api/src/app': 'commands production monitoring jobs',
  'apps/api/src/web': 'manager office welcome',
  'apps/api/src/web/manager': 'weeklyMail report challenges disputes help payroll charts pages',
  'apps/api/src/web/office':
    'companies administrators heldAddresses import people teams addresses invitations audit access pages',
  'apps/api/src/trips': 'upload scoring weather copies',
  'apps/api/src/progress': 'help fleet recordingHealth coaching',
  'apps/api/src/context': 'roadImport ways matching roads lines limits',
  'apps/api/src/platform': 'pages mail http jobs db',

  'apps/mobile': 'test dev src',
  'apps/mobile/dev': 'panel browser',
  'apps/mobile/src': 'device app features ui runtime strings data api',
  'apps/mobile/src/features':
    'recap challenges coaching health permissions profile home help disputes export fleet signIn ' +
    'privacy workingHours stats ownDisputes tripDetail vehicles trips mileage progress',
  'apps/mobile/src/runtime': 'sync recording notifications state',

  packages: 'recorder analysis drives domain',
  'packages/analysis': 'test src',
  'packages/analysis/src': 'scores events rides leftOut context route forces signals',
  'packages/domain': 'test src',
  'packages/domain/src':
    'labels api help challenges coaching disputes fleet mileage people recording scores stats vehicles trips ' +
    'chunks track samples locale text time',
  'packages/drives': 'test src',
  'packages/recorder': 'test dev simulator scenarios src',
};

const folders = globSync('{apps,packages,tools,bench}/**/', {
  exclude: ['**/{node_modules,android,ios}'],
});

function importsOnlyThoseBelow(folder) {
  const parent = dirname(folder);
  const order = TOP_TO_BOTTOM[parent]?.split(' ') ?? [];
  const name = basename(folder);
  const allowed = order.includes(name) ? order.slice(order.indexOf(name)) : [name];
  const within = parent === '.' ? '^' : `^${parent}/`;
  return {
    name: 'imports-run-one-way',
    comment: 'A folder imports only the siblings that follow it in .dependency-cruiser.js.',
    severity: 'error',
    from: { path: `^${folder}/` },
    to: { path: `${within}[^/]+/`, pathNot: `${within}(${allowed.join('|')})/` },
  };
}

export default {
  forbidden: folders.map(importsOnlyThoseBelow),
  options: {
    includeOnly: '^(apps|packages|tools|bench)/',
    // A test may go through the whole product, from any folder.
    exclude: ['node_modules', '/(android|ios)/', '\\.test\\.tsx?$'],
    // So that imports of types count too.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
