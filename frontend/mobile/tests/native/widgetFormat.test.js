import { buildWidgetSnapshot } from '@/services/widgetSnapshot';
import { ANDROID_MAIN, captures, parseCode, read } from './sources';

const KOTLIN = `${ANDROID_MAIN}/java/com/evfuel/widgets`;

const snapshot = JSON.parse(
  JSON.stringify(
    buildWidgetSnapshot({
      favorites: [{ kind: 'fuel', stationId: 'F1' }],
      need: {},
      now: 0,
    }),
  ),
);

const typeOf = value => (Array.isArray(value) ? 'list' : typeof value);
const shapeOf = object =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, typeOf(value)]),
  );

const WRITTEN = {
  Snapshot: shapeOf(snapshot),
  Panel: shapeOf(snapshot.panels.fuel),
  Row: shapeOf(snapshot.panels.fuel.rows[0]),
};

/** For each type that a file declares, the keys that `pattern` finds in it, with their JSON types. */
function keysRead(file, pattern, jsonTypes) {
  const declarations = parseCode(file)
    .children()
    .filter(node => /^(class|object)_declaration$/.test(node.kind()));
  return Object.fromEntries(
    declarations.map(node => [
      node.text().match(/^\w+ (\w+)/)[1],
      Object.fromEntries(
        [...node.text().matchAll(pattern)].map(({ groups }) => [
          groups.key,
          jsonTypes[groups.type],
        ]),
      ),
    ]),
  );
}

test('the Android widgets read exactly the keys, panels and version that the app writes', () => {
  const types = {
    String: 'string',
    Int: 'number',
    Long: 'number',
    JSONArray: 'list',
    JSONObject: 'object',
  };
  expect(
    keysRead(
      `${KOTLIN}/Snapshot.kt`,
      /json\.get(?<type>\w+)\("(?<key>\w+)"\)/g,
      types,
    ),
  ).toEqual(WRITTEN);
  expect(
    captures(
      read(`${KOTLIN}/FavoritesWidget.kt`),
      /FavoritesWidget\("(\w+)"\)/g,
    ),
  ).toEqual(Object.keys(snapshot.panels));
  expect(read(`${KOTLIN}/Snapshot.kt`)).toContain(
    `FORMAT_VERSION = ${snapshot.version}\n`,
  );
});

test('the iOS widgets read exactly the keys, panels and version that the app writes', () => {
  const types = {
    String: 'string',
    URL: 'string',
    Int: 'number',
    Date: 'number',
    '[Row]': 'list',
    '[String: Panel]': 'object',
  };
  expect(
    keysRead(
      'ios/Widgets/Snapshot.swift',
      /^ {2}let (?<key>\w+): (?<type>.+)$/gm,
      types,
    ),
  ).toEqual(WRITTEN);
  expect(
    captures(read('ios/Widgets/FavoritesWidgets.swift'), /kind: "(\w+)"/g),
  ).toEqual(Object.keys(snapshot.panels));
  expect(read('ios/Widgets/Snapshot.swift')).toContain(
    `formatVersion = ${snapshot.version}\n`,
  );
});

test('each bridge has the names that the app calls it by', () => {
  const caller = read('src/device/widgets.js');
  const [, module, method] = caller.match(/NativeModules\.(\w+)\.(\w+)\(/);
  expect(read(`${KOTLIN}/WidgetBridge.kt`)).toContain(
    `MODULE_NAME = "${module}"`,
  );
  expect(read(`${KOTLIN}/WidgetBridge.kt`)).toMatch(
    new RegExp(`@ReactMethod\\s+fun ${method}\\(\\w+: String\\)`),
  );

  const [, setting] = caller.match(/Settings\.set\(\{ (\w+):/);
  expect(read('ios/Shared/SnapshotStore.swift')).toContain(
    `key = "${setting}"`,
  );
  expect(read('ios/EvFuel/WidgetBridge.swift')).toContain(
    `@objc dynamic var ${setting}:`,
  );
  expect(read('ios/EvFuel/AppDelegate.swift')).toContain('= WidgetBridge()');
});
