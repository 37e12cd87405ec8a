import pg from 'pg';

const { DATE, INT8, NUMERIC } = pg.types.builtins;

/** A date is a Korean calendar day, so it stays text. Counts and ids fit a Number. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(DATE, text => text);
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(NUMERIC, Number);
