const randomDigit = (values, from = 0) =>
  (from + Math.floor(Math.random() * values)).toString(16);

/** A version 4 UUID. Hermes has no crypto, and these ids name records; they guard nothing. */
export const newId = () =>
  '00000000-0000-4000-8000-000000000000'
    .replace(/0/g, () => randomDigit(16))
    .replace(/^(.{19})./, (_, head) => head + randomDigit(4, 8));
