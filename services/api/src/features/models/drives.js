// What a model's name says of what moves the car. A mark can silence a recall, so each pattern is narrow.

export const MOTORS = ['plugIn', 'hybrid', 'electric'];
export const FUELS = ['diesel', 'gasoline', 'lpg'];

/** Words that are no part of the family's name. Each is taken out before the next is looked for. */
const DRIVE_WORDS = Object.entries({
  plugIn: /플러그 ?인( ?하이브리드)?|plug-?in( hybrid)?|phev|\bphv\b/g,
  hybrid: /하이브리드|\bhybrid|f?hev\b|\bhv\b/g,
  electric:
    /일렉트릭|일렉트리파이드|전기차|전동화|수소(연료전지|전기)?|electri(c|fied)|\b(fcev|evx|euv|z\.e)\b|\bev\b(?![ -]?\d\b)/g,
  diesel:
    /디젤|경유|diesel|(?<![a-z])(tdi|cdi|dci|crdi|(blue|e)?hdi|blue? ?tec)\b/g,
  gasoline:
    /가솔린|휘발유|gasoline|(?<![a-z])(t?f?si|gde|tce|gdi|mpi|cvvl|cgi|vti|puretech|kompressor|gas)\b/g,
  lpg: /(?<![a-z])lp(g|e|[ld]?i)\b/g,
});

/** Letters in a maker's badge. They stay in the name, since they also tell its family or variant. */
const BADGES = Object.entries({
  plugIn: [
    // Mercedes-Benz "E 300 e", "GLE 350 de" and "S 63 E Performance"; BMW "745Le" and "X5 xDrive45e".
    /\b([abces]|cl[aes]|gl[abces]) ?\d{2,3} ?d?e\b(?!-)|\bgt 63 s e\b/,
    /\b(m|bmw)?[2357]\d[05] ?l?e\b|(\bx[1-7] ?|xdrive ?)\d[05]e\b/,
    /\bp\d{3}e\b/, // Land Rover
    /\d{3}h\+/, // Lexus
    /\be[ -](하이브리드|hybrid)/, // Porsche
    /tfsi e\b|\ba3 (sportback )?e-tron/, // Audi
    /(?<![a-z])t8\b|\b4xe\b|\bvolt\b/, // Volvo, Jeep, Chevrolet
  ],
  hybrid: [/\d{3} ?hl?\b(?!\+)|\b335ih\b|activehybrid/], // Lexus, Mercedes-Benz, BMW
  electric: [
    /(?<!\ba3 (sportback )?)\be-tron|\be-?20{1,2}8\b|e-tense|\bbolt\b/,
    /\b(ux|rz) ?\d{3}e\b|\bg ?580\b|xc40 recharge/,
    /(cooper|countryman|aceman|jcw|쿠퍼|컨트리맨|에이스맨) s?e\b/,
    /(마칸|macan) ?4s?\b/,
  ],
  diesel: [
    // "E 220 d", "S350dL", "740Ld", "320xd", "xDrive20d", "X1 S18D" and "XF 2.2D".
    /\d{2} ?[lx]?d[le]?\b(?!-)|\d\.\dd\b|\d{3} bt\b/,
    /(cooper|쿠퍼) s?d\b/,
    /\bd[1-3]\d0\b|\b[st]dv?[468]\b/, // Jaguar and Land Rover
    /\b(xc|[sv])[4-9]0 ?(cc )?d[2-5]\b/, // Volvo
  ],
  gasoline: [
    // BMW "520i", "740Li", "xDrive40i" and "3.0si".
    /\d{2}[lxct]?i[axs]?\b|\d\.\ds?i\b/,
    /\bp[2-6]\d[05]\b|5\.0 ?sc\b/, // Jaguar and Land Rover
    /\bgti\b|\(g15\)/,
  ],
});

/** Gives the `drives` that a name states, motors first, and its `rest`, in lower case and without their words. */
export function splitDrives(listedName) {
  const name = listedName.normalize('NFKC').toLowerCase();
  const stated = new Set();
  let rest = name;
  for (const [drive, words] of DRIVE_WORDS) {
    const shorter = rest.replace(words, ' ');
    if (shorter !== rest) stated.add(drive);
    rest = shorter;
  }
  for (const [drive, badges] of BADGES)
    if (badges.some(badge => badge.test(name))) stated.add(drive);
  return {
    drives: [...MOTORS, ...FUELS].filter(drive => stated.has(drive)),
    rest,
  };
}
