// Builds the app's release bundles and compiles them with Hermes, as Gradle and Xcode do.
// It needs neither SDK, and catches imports and syntax that only the browser preview accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const app = fileURLToPath(new URL('../frontend/mobile/', import.meta.url));
const require = createRequire(app);
const inPackage = (name, ...path) =>
  join(dirname(require.resolve(`${name}/package.json`)), ...path);

const run = (command, args) =>
  execFileSync(command, args, { cwd: app, stdio: 'inherit' });

function bundle(platform) {
  const folder = join(app, 'build', platform);
  const script = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  const hermesc = inPackage(
    'hermes-compiler',
    'hermesc',
    HERMESC[process.platform],
  );
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode in ${folder}`);
}

const asked = process.argv.slice(2);
if (asked.some(platform => !PLATFORMS.includes(platform))) {
  console.error('Usage: npm run bundle [-- android|ios]');
  process.exit(2);
}
(asked.length ? asked : PLATFORMS).forEach(bundle);
