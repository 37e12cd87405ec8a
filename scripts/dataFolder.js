import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const NATIONAL_ROADS = 'roads/south-korea-roads-2021-08.osm.pbf';

/** The folder of real data named on the command line; ends the process if it is not one. */
export function realDataFolder(given, usage) {
  // npm runs scripts from the project's root, but the path was typed where the user stood.
  const folder = given && resolve(process.env.INIT_CWD ?? '.', given);
  if (folder && existsSync(join(folder, NATIONAL_ROADS))) return folder;
  console.error(
    `Usage: ${usage}\nDIR must hold ${NATIONAL_ROADS}; docs/testing.md gives its layout.`,
  );
  process.exit(2);
}
