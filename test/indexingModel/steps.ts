import * as fc from 'fast-check';

export const DRIVE_UUID = 'DRIVE';
const DRIVE_PATH = `/storage/${DRIVE_UUID}`;

/** Few names, so that steps often meet at one path. */
const name = fc.constantFrom('a', 'a', 'b', 'b', 'a.b', '.h', 'p.app');
const basePath = fc.constantFrom('/home', '/home', '/work', DRIVE_PATH);

function createPathArbitrary(minLength: number, maxLength: number) {
  return fc
    .tuple(basePath, fc.array(name, { minLength, maxLength }))
    .map(([base, names]) => [base, ...names].join('/'));
}

const entryPath = createPathArbitrary(1, 3);
const rootPath = createPathArbitrary(0, 1);
/** Chooses among the volumes, exclusions or indexed entries that exist when the step runs. */
const choice = fc.nat(99);

function createStepArbitrary<const Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ ...values, type })) };
}

const step = fc.oneof(
  createStepArbitrary('writeFile', 6, { path: entryPath, size: fc.nat(3) }),
  createStepArbitrary('removePath', 3, { path: entryPath }),
  createStepArbitrary('moveEntry', 3, { choice, path: entryPath }),
  createStepArbitrary('failListing', 3, {
    path: createPathArbitrary(0, 2),
    status: fc.constantFrom('partial', 'failed', 'denied', 'missing'),
  }),
  createStepArbitrary('setMounted', 2, { isMounted: fc.boolean() }),
  createStepArbitrary('setGranted', 1, { choice, isGranted: fc.boolean() }),
  createStepArbitrary('setDiskFull', 1, { isDiskFull: fc.boolean() }),
  createStepArbitrary('addRoot', 2, { path: rootPath }),
  createStepArbitrary('replaceRoot', 1, { choice, path: rootPath }),
  createStepArbitrary('removeVolume', 1, { choice }),
  createStepArbitrary('toggleExclusion', 1, { choice, relativePath: name }),
  createStepArbitrary('toggleSetting', 2, {
    name: fc.constantFrom('includeHidden', 'includePackages', 'indexExternal'),
  }),
  createStepArbitrary('sync', 3, {}),
  createStepArbitrary('startSync', 4, { isRebuild: fc.boolean() }),
  createStepArbitrary('restart', 1, {}),
  createStepArbitrary('kill', 2, {}),
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** After each step, work that is in progress advances by `tickCount` turns of the promise queue. */
export const sequenceArbitrary = fc.record({
  hasDocumentIds: fc.boolean(),
  initialFiles: fc.array(entryPath, { minLength: 4, maxLength: 20, size: 'max' }),
  steps: fc.array(fc.record({ step, tickCount: fc.nat(300) }), { maxLength: 30, size: 'max' }),
});
