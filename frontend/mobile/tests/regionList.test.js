import { listRegions } from '@/screens/Subsidy/regionList';

const REGIONS = [
  { province: '경기', regionName: '수원시' },
  { province: '경기', regionName: '광주시' },
  { province: '충북', regionName: '청주시' },
  { province: '강원', regionName: '고성군' },
  { province: '경남', regionName: '고성군' },
];

test.each([
  ['경기도', ['경기 수원시', '경기 광주시']],
  ['충청북도', ['충북 청주시']],
  ['강원특별자치도 고성', ['강원 고성군']],
  ['광주시', ['경기 광주시']],
])('the subsidy regions that match %s', (search, names) => {
  const found = listRegions(REGIONS, { search, order: 'region' });
  expect(found.map(one => `${one.province} ${one.regionName}`)).toEqual(names);
});
