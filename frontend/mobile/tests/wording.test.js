import fs from 'node:fs';
import path from 'node:path';
import { THEMES } from '@/config/theme';
import { i18n } from '@/i18n';
import { formatKm, formatMinutes, formatTime, formatWon } from '@/utils/format';

const SOURCES = path.join(__dirname, '../src');

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );
const keysIn = language =>
  [...new Set(keysOf(i18n.getResourceBundle(language)))].sort();

afterEach(() => i18n.changeLanguage('en'));

test('Korean and English have the same strings', () => {
  expect(keysIn('ko')).toEqual(keysIn('en'));
});

test('every string that the code names exists', () => {
  const code = fs
    .readdirSync(SOURCES, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => fs.readFileSync(path.join(SOURCES, file), 'utf8'))
    .join('');
  const named = [...code.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  const known = keysIn('en');
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter(key => !known.includes(key))).toEqual([]);
});

test('figures read naturally in both languages, and an earlier day’s time carries its date', () => {
  const figures = () => [
    formatWon(1234567),
    formatWon(324.4, 1),
    formatKm(-0.04),
    formatKm(1234.5),
    formatMinutes(59.7),
    formatMinutes(135),
    formatTime(new Date(2020, 2, 1, 9, 5)),
  ];
  expect(figures()).toEqual([
    '₩1,234,567',
    '₩324.4',
    '0 km',
    '1,235 km',
    '1 h',
    '2 h 15 min',
    'Mar 1, 2020 09:05',
  ]);
  i18n.changeLanguage('ko');
  expect(figures()).toEqual([
    '1,234,567원',
    '324.4원',
    '0 km',
    '1,235 km',
    '1시간',
    '2시간 15분',
    '2020. 3. 1. 09:05',
  ]);
});

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])(
  'text keeps a contrast of 4.5 in the %s theme',
  scheme => {
    const { colors } = THEMES[scheme];
    const onFills = Object.keys(colors)
      .filter(ink => /^on[A-Z]/.test(ink) && !ink.endsWith('Disabled'))
      .map(ink => [ink, ink[2].toLowerCase() + ink.slice(3)]);
    const onGround = [
      'primary',
      'tertiary',
      'error',
      'onSurfaceVariant',
      'priceUp',
      'priceDown',
    ].map(ink => [ink, 'background']);
    const tooFaint = [...onFills, ...onGround].filter(pair => {
      const [darker, lighter] = pair
        .map(name => luminance(colors[name]) + 0.05)
        .sort((a, b) => a - b);
      return lighter / darker < 4.5;
    });
    expect(tooFaint).toEqual([]);
  },
);
