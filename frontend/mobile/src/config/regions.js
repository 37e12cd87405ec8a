/** A main city for each of Korea's 17 top-level regions. They ship with the app, so picking one needs no network. */
export const REGIONS = [
  ['서울', 'Seoul', 37.5663, 126.9779],
  ['부산', 'Busan', 35.1798, 129.075],
  ['대구', 'Daegu', 35.8714, 128.6014],
  ['인천', 'Incheon', 37.4563, 126.7052],
  ['광주', 'Gwangju', 35.1601, 126.8515],
  ['대전', 'Daejeon', 36.3504, 127.3848],
  ['울산', 'Ulsan', 35.5384, 129.3114],
  ['세종', 'Sejong', 36.48, 127.289],
  ['경기 수원', 'Suwon, Gyeonggi', 37.2636, 127.0286],
  ['강원 춘천', 'Chuncheon, Gangwon', 37.8813, 127.7298],
  ['충북 청주', 'Cheongju, Chungbuk', 36.6424, 127.489],
  ['충남 천안', 'Cheonan, Chungnam', 36.8151, 127.1139],
  ['전북 전주', 'Jeonju, Jeonbuk', 35.8242, 127.148],
  ['전남 목포', 'Mokpo, Jeonnam', 34.8118, 126.3922],
  ['경북 포항', 'Pohang, Gyeongbuk', 36.019, 129.3435],
  ['경남 창원', 'Changwon, Gyeongnam', 35.228, 128.6811],
  ['제주', 'Jeju', 33.4996, 126.5312],
].map(([name, englishName, lat, lng]) => ({ name, englishName, lat, lng }));

export const regionNameIn = (language, { name, englishName }) =>
  (language === 'en' && englishName) || name;
