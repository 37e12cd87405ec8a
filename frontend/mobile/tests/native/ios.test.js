import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { FONTS } from '@/config/theme';
import { name as componentName } from '../../app.json';
import { captures, inApp, iosFiles, parseXml, read } from './sources';

// Nothing here is compiled. These tests find slips of wiring, not misuse of Apple's APIs.
const PROJECT = 'ios/EvFuel.xcodeproj/project.pbxproj';

const sections = xcode.project(inApp(PROJECT)).parseSync().hash.project.objects;
const objects = Object.assign({}, ...Object.values(sections));
const info = plist.parse(read('ios/EvFuel/Info.plist'));

const unquoted = text => text.replace(/^"|"$/g, '');
const listed = references => references.map(({ value }) => objects[value]);
const allOf = isa =>
  Object.values(objects).filter(object => object.isa === isa);
const target = name =>
  allOf('PBXNativeTarget').find(each => each.name === name);
const phase = (name, isa) =>
  listed(target(name).buildPhases).find(each => each.isa === isa);
const settingsOf = ({ buildConfigurationList }) =>
  listed(objects[buildConfigurationList].buildConfigurations).map(
    each => each.buildSettings,
  );

const filesOf = (name, isa) =>
  listed(phase(name, isa).files)
    .map(({ fileRef }) => objects[fileRef])
    .flatMap(file => (file.children ? listed(file.children) : file))
    .map(file => `ios/${unquoted(file.path)}`);

test.each(iosFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  file => {
    expect(parseXml(read(file)).documentElement.tagName).toBe('plist');
    expect(Object.keys(plist.parse(read(file)))).not.toEqual([]);
  },
);

test('the project refers only to objects and files that exist', () => {
  expect(
    captures(read(PROJECT), /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
  ).toEqual([]);
  const ownFiles = allOf('PBXFileReference')
    .filter(
      file => file.sourceTree === '"<group>"' && !file.path.includes('Pods'),
    )
    .map(file => unquoted(file.path));
  expect(ownFiles.filter(file => !existsSync(inApp('ios', file)))).toEqual([]);
});

test.each(['EvFuel', 'Widgets'])(
  '%s builds its own and the shared sources, and ships its resources',
  name => {
    const own = pattern =>
      iosFiles(pattern).filter(file =>
        [name, 'Shared'].includes(file.split('/')[1]),
      );
    expect(filesOf(name, 'PBXSourcesBuildPhase').sort()).toEqual(
      own(/\.swift$/).sort(),
    );
    expect(filesOf(name, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(own(/\.(strings|wav|xcprivacy|xcassets)$/)),
    );
  },
);

test('the app embeds the widget extension, and both are in one App Group', () => {
  const PLUG_INS_FOLDER = 13;
  expect(phase('EvFuel', 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(
    PLUG_INS_FOLDER,
  );
  expect(filesOf('EvFuel', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/Widgets.appex',
  ]);
  expect(
    listed(target('EvFuel').dependencies).map(
      each => objects[each.target].name,
    ),
  ).toEqual(['Widgets']);
  expect(
    plist.parse(read('ios/Widgets/Info.plist')).NSExtension
      .NSExtensionPointIdentifier,
  ).toBe('com.apple.widgetkit-extension');

  for (const settings of settingsOf(allOf('PBXProject')[0]))
    expect(unquoted(settings.APP_GROUP)).toMatch(/^group\./);
  for (const settings of allOf('PBXNativeTarget').flatMap(settingsOf)) {
    const { AppGroup } = plist.parse(read(`ios/${settings.INFOPLIST_FILE}`));
    expect(AppGroup).toBe('$(APP_GROUP)');
    expect(
      plist.parse(read(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`))[
        'com.apple.security.application-groups'
      ],
    ).toEqual([AppGroup]);
  }
});

test('Info.plist allows the watch, the background fetch and the links, but not plain HTTP', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch', 'location'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['evfuel'] }],
    LSApplicationQueriesSchemes: ['nmap', 'kakaomap', 'tmap'],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    NSLocationWhenInUseUsageDescription:
      expect.stringContaining('guidance watch'),
  });
});

test('JavaScript starts with no scene, and the one scene shows it with the link that opened it', () => {
  const { UIWindowSceneSessionRoleApplication: scenes } =
    info.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes).toHaveLength(1);
  const name = scenes[0].UISceneDelegateClassName.split('.').at(-1);
  const scene = read(`ios/EvFuel/${name}.swift`);
  expect(scene).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  expect(scene).toContain(`withModuleName: "${componentName}"`);
  expect(scene).toContain('["launchLink": ');
  expect(read('ios/EvFuel/AppDelegate.swift')).toContain(
    'initializeReactHost(',
  );
});

// `npm install` applies patches/. Without it, iOS suspends the watch behind the navigation app.
test('the installed geolocation library can keep a watch running in the background', () => {
  const source = readFileSync(
    require.resolve('@react-native-community/geolocation/ios/RNCGeolocation.mm'),
    'utf8',
  );
  expect(source).toContain('options[@"enableBackgroundLocationUpdates"]');
  expect(source).toContain('pausesLocationUpdatesAutomatically = NO');
  expect(source.indexOf('[CLLocationManager new]')).toBeLessThan(
    source.indexOf('[self enableBackgroundLocationUpdates]'),
  );
});

test('a build checks the patches first, and fails with the remedy while one is missing', () => {
  expect(read('ios/Podfile')).toMatch(
    /script_phase .+\s+:script => 'sh "\$SRCROOT\/..\/patches\/check.sh"',\s+:execution_position => :before_compile/,
  );
  const root = mkdtempSync(path.join(tmpdir(), 'patches-'));
  const inRoot = (...args) =>
    spawnSync(args[0], args.slice(1), { cwd: root, encoding: 'utf8' });
  const library = 'node_modules/@react-native-community/geolocation/ios';
  const patches = 'frontend/mobile/patches';
  for (const folder of [library, patches])
    cpSync(inApp('../..', folder), path.join(root, folder), {
      recursive: true,
    });

  const patched = inRoot('sh', `${patches}/check.sh`);
  inRoot('sh', '-c', `git apply --reverse ${patches}/*.patch`);
  const unpatched = inRoot('sh', `${patches}/check.sh`);
  rmSync(root, { recursive: true });
  expect(patched.status).toBe(0);
  expect(unpatched).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: .*geolocation.*npm run prepare/),
  });
});

test('the patches’ tool is installed wherever the libraries are', () => {
  expect(JSON.parse(read('package.json')).dependencies).toHaveProperty(
    'patch-package',
  );
});

// iOS 27 ignores UIApplication's setStatusBarStyle, which React Native's StatusBar calls.
test('the status bar takes its style from the screen in front', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  expect(read('src/navigation/AppScreens.jsx')).toContain('statusBarStyle:');
  expect(read('src/App.jsx')).not.toContain('<StatusBar');
});

test('each of the theme’s fonts is listed and bundled, as is the vibrate mode’s sound', () => {
  const fonts = Object.values(FONTS).map(font => `${font}.otf`);
  const sounds = captures(read('src/device/notifications.js'), /'(\w+\.wav)'/g);
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...fonts]);
  expect(
    filesOf('EvFuel', 'PBXResourcesBuildPhase').map(file =>
      path.basename(file),
    ),
  ).toEqual(expect.arrayContaining([...fonts, ...sounds]));
});

test.each(['en', 'ko'])(
  '%s words each permission and each of the widgets’ own texts',
  language => {
    const keysOf = file =>
      captures(read(file), /^"(\w+)" = "[^"]+";$/gm).sort();
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(keysOf(`ios/EvFuel/${language}.lproj/InfoPlist.strings`)).toEqual(
      ['CFBundleDisplayName', ...usageKeys].sort(),
    );
    const used = iosFiles(/\.swift$/).flatMap(file =>
      captures(read(file), /"(widget_\w+)"/g),
    );
    expect(keysOf(`ios/Widgets/${language}.lproj/Localizable.strings`)).toEqual(
      used.sort(),
    );
  },
);
