import { resolve } from 'node:path';
import { cruise, type IForbiddenRuleType } from 'dependency-cruiser';

/** A server feature imports from its own floor or those below it. */
const FLOORS = [
  'accounts|places|flags',
  'photos|notifications',
  'venues|sellers|help',
  'events|lineups',
  'tickets|discovery|favourites',
  'orders',
  'payments|refunds|door|agenda',
  'sales|series|transfers|notebook|moderation|privacy',
];

const DEVICE_MODULES =
  'expo-(camera|crypto|file-system|haptics|image-picker|keep-awake|linking|localization|location|notifications|secure-store|sqlite|web-browser)|react-native-(maps|keyboard-controller)|@react-native-community|maplibre-gl|barcode-detector|idb-keyval';

const feature = (names: string): string => `^server/src/features/(${names})/`;

const rules: IForbiddenRuleType[] = [
  { name: 'no cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
  {
    name: 'no cycles between features',
    scope: 'folder',
    from: { path: '/features/[^/]+$' },
    to: { circular: true, path: '/features/[^/]+$' },
  },
  { name: 'every import resolves', from: {}, to: { couldNotResolve: true } },
  {
    name: 'the contract is pure',
    from: { path: '^contract/' },
    to: { pathNot: '^contract/|node_modules/(valibot|@orpc/contract|@scure/base)/' },
  },
  { name: 'the server stands alone', from: { path: '^server/' }, to: { path: '^(app|simulators|cli)/' } },
  { name: 'the app stands alone', from: { path: '^app/' }, to: { path: '^(server|simulators|cli)/' } },
  {
    name: 'simulators import nothing of ours',
    from: { path: '^simulators/' },
    to: { path: '^(contract|server|app|cli)/' },
  },
  {
    name: 'platform and ui import no feature',
    from: { path: '^(server|app)/src/(platform|ui)/' },
    to: { path: '^(server|app)/src/features/' },
  },
  {
    name: 'device modules stay in platform',
    from: { path: '^app/', pathNot: '^app/src/platform/' },
    to: { path: `node_modules/(${DEVICE_MODULES})/` },
  },
  {
    name: 'every feature has a floor',
    from: { path: '^server/src/features/', pathNot: feature(FLOORS.join('|')) },
    to: {},
  },
  ...FLOORS.slice(0, -1).map((floor, index) => ({
    name: 'features import downwards',
    from: { path: feature(floor) },
    to: { path: feature(FLOORS.slice(index + 1).join('|')) },
  })),
];

const { output, exitCode } = await cruise(
  ['contract/src', 'server/src', 'simulators/src', 'cli/src', 'app/src'],
  {
    validate: true,
    ruleSet: { forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })) },
    outputType: 'err',
    tsPreCompilationDeps: true,
    doNotFollow: 'node_modules',
    exclude: '\\.test\\.tsx?$',
  },
  {
    alias: { '@': resolve('app/src') },
    exportsFields: ['exports'],
    conditionNames: ['import', 'node', 'default', 'types'],
    mainFields: ['main', 'types'],
  },
);
console.log(output);
process.exitCode = exitCode;
