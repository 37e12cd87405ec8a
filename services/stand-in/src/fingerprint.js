import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const filesIn = entry =>
  statSync(entry).isDirectory()
    ? readdirSync(entry)
        .sort()
        .flatMap(name => filesIn(path.join(entry, name)))
    : [entry];

/** A name for a cached build, which changes when any of its source files or folders under `root` does. */
export function fingerprint(root, sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(source =>
    filesIn(path.resolve(root, source)),
  ))
    hash.update(path.relative(root, file)).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}
