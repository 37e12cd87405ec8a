import { existsSync } from 'node:fs';
import path from 'node:path';
import { FONTS, THEMES } from '@/config/theme';
import { name as componentName } from '../../app.json';
import {
  ANDROID_MAIN,
  captures,
  filesIn,
  inApp,
  parseXml,
  read,
} from './sources';

// Nothing here is compiled. These tests find slips of names, not misuse of Android's APIs.
const kotlinFiles = filesIn(ANDROID_MAIN, /\.kt$/);
const xmlFiles = filesIn(ANDROID_MAIN, /\.xml$/);
const manifest = parseXml(read(`${ANDROID_MAIN}/AndroidManifest.xml`));
const gradle = read('android/app/build.gradle');

const elements = (tag, within = manifest) => [
  ...within.getElementsByTagName(tag),
];
const attributes = (tag, name, within) =>
  elements(tag, within).map(element => element.getAttribute(name));

const valuesIn = (file, tag) =>
  Object.fromEntries(
    elements(tag, parseXml(read(`${ANDROID_MAIN}/res/${file}`))).map(value => [
      value.getAttribute('name'),
      value.textContent,
    ]),
  );

test('every XML file parses, and every resource that is named exists', () => {
  const defined = xmlFiles.flatMap(file => {
    const folder = path.basename(path.dirname(file)).split('-')[0];
    const { documentElement } = parseXml(read(file));
    if (folder === 'values')
      return [...documentElement.children].map(
        value => `${value.tagName}/${value.getAttribute('name')}`,
      );
    return [
      `${folder}/${path.basename(file, '.xml')}`,
      ...captures(read(file), /@\+(id\/\w+)/g),
    ];
  });
  const used = [
    ...xmlFiles.flatMap(file => captures(read(file), /[">]@(\w+\/\w+)/g)),
    ...kotlinFiles
      .flatMap(file => captures(read(file), /(?<!\.)\bR\.(\w+\.\w+)/g))
      .map(name => name.replace('.', '/')),
    ...captures(read('src/device/notifications.js'), /smallIcon: '(\w+)'/g).map(
      icon => `drawable/${icon}`,
    ),
  ];
  expect(used).toEqual(
    expect.arrayContaining([
      'id/row_value',
      'xml/favorites_widget',
      'drawable/ic_notification',
    ]),
  );
  const isAppCompats = name => name.includes('/abc_');
  expect(
    used.filter(name => !defined.includes(name) && !isAppCompats(name)),
  ).toEqual([]);
});

test('Korean has every string, and the colours are the theme’s', () => {
  expect(Object.keys(valuesIn('values-ko/strings.xml', 'string'))).toEqual(
    Object.keys(valuesIn('values/strings.xml', 'string')),
  );
  for (const [folder, { colors }] of [
    ['values', THEMES.light],
    ['values-night', THEMES.dark],
  ])
    expect(valuesIn(`${folder}/colors.xml`, 'color')).toMatchObject({
      primary: colors.primary,
      background: colors.background,
      text: colors.onBackground,
      text_muted: colors.onSurfaceVariant,
    });
});

test('each class in the manifest exists, with a receiver for each of the three widgets', () => {
  const declared = kotlinFiles.flatMap(file => {
    const [inPackage] = captures(read(file), /^package com\.evfuel(.*)$/gm);
    return captures(read(file), /^class (\w+)/gm).map(
      name => `${inPackage}.${name}`,
    );
  });
  const named = ['application', 'activity', 'receiver'].flatMap(tag =>
    attributes(tag, 'android:name'),
  );
  expect(declared).toEqual(expect.arrayContaining(named));
  expect(
    elements('receiver').map(receiver =>
      attributes('meta-data', 'android:name', receiver),
    ),
  ).toEqual(Array(3).fill(['android.appwidget.provider']));
  expect(read(`${ANDROID_MAIN}/java/com/evfuel/MainApplication.kt`)).toContain(
    'WidgetBridgePackage()',
  );
  expect(read(`${ANDROID_MAIN}/java/com/evfuel/MainActivity.kt`)).toContain(
    `"${componentName}"`,
  );
});

test('the watch has a location service, and no position is read outside it', () => {
  const permissions = attributes('uses-permission', 'android:name').map(name =>
    name.split('.').at(-1),
  );
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
  expect(attributes('service', 'android:foregroundServiceType')).toEqual([
    'location',
  ]);
});

test('the app opens its own links and can see the navigation apps', () => {
  expect(attributes('data', 'android:scheme', elements('activity')[0])).toEqual(
    ['evfuel'],
  );
  expect(attributes('data', 'android:scheme', elements('queries')[0])).toEqual([
    'nmap',
    'kakaomap',
    'tmap',
  ]);
});

test('a release has no debug key, no built-in Maps key and no plain HTTP', () => {
  expect(gradle).not.toContain('signingConfigs.debug');
  expect(attributes('meta-data', 'android:value')).toContain(
    '${googleMapsApiKey}',
  );
  // React Native's Gradle plugin sets this to true for debug builds alone.
  expect(attributes('application', 'android:usesCleartextTraffic')).toEqual([
    '${usesCleartextTraffic}',
  ]);
});

test('Gradle’s paths reach the installed packages, and it copies each of the theme’s fonts', () => {
  const [nodeModules] = captures(
    read('android/build.gradle'),
    /new File\(rootDir, "(.+?)"\)/g,
  );
  const paths = [
    ...captures(
      read('android/settings.gradle'),
      /includeBuild\(["'](.+?)["']\)/g,
    ),
    ...captures(gradle, /"\$nodeModules\/([^"%]+)/g).map(
      rest => `${nodeModules}/${rest}`,
    ),
  ];
  expect(paths).toHaveLength(7);
  expect(paths.filter(each => !existsSync(inApp('android', each)))).toEqual([]);
  expect(captures(gradle, /"([\w-]+)\.otf"/g)).toEqual(Object.values(FONTS));
});
