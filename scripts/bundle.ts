// `npm run bundle`: what can be checked of a phone build without Android's or Apple's tools.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import logins from '../dev/logins.json';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = '.cache/bundle';
const MAX_CODE_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|e2e)\/|node_modules\/react-(native-web|dom)\//;
// A surah's module exports its JSON, in which Arabic letters are escaped.
const SURAH_MODULE_PATTERN = /^__d\(function\([^)]*\){\w+\.exports=[[{].*(\\u06[0-9a-f]{2}){8}/i;

// The package has a compiler for these hosts only.
const HERMESC_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

const runCommand = promisify(execFile);

async function runReactNative(
  command: string,
  options: Record<string, string> = {}
): Promise<void> {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { stderr } = await runCommand('node_modules/.bin/react-native', [command, ...flags]);
  process.stderr.write(stderr);
}

function listSourcePaths(bundlePath: string): string[] {
  return (JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }).sources;
}

function checkNoDevelopmentCode(bundlePath: string): void {
  const code = readFileSync(bundlePath, 'utf8');
  const testLogins = [
    ...logins.customers.map((customer) => customer.phone),
    ...logins.staff.map((staff) => staff.password),
  ];
  const findings = [
    ...listSourcePaths(bundlePath).filter((path) =>
      DEVELOPMENT_PATH_PATTERN.test(relative('.', path))
    ),
    ...testLogins.filter((login) => code.includes(login)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} holds development code or data: ${findings.join(', ')}`);
  }
}

/** Metro writes one module a line. */
function measureCode(bundlePath: string): number {
  const lines = readFileSync(bundlePath, 'utf8').split('\n');
  return Buffer.byteLength(lines.filter((line) => !SURAH_MODULE_PATTERN.test(line)).join('\n'));
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const directory = HERMESC_DIRECTORIES[`${process.platform}-${process.arch}`];
  if (!directory) {
    return 'not compiled on this host';
  }
  const compilerPath = join(
    dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    directory,
    'hermesc'
  );
  await runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  return formatMegabytes(statSync(`${bundlePath}.hbc`).size);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runReactNative('bundle', {
    platform,
    'dev': 'false',
    'minify': 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  checkNoDevelopmentCode(bundlePath);
  const codeByteCount = measureCode(bundlePath);
  console.log(
    `${platform}: ${formatMegabytes(codeByteCount)} without the Qur'an; bytecode with it: ${await compileBytecode(bundlePath)}`
  );
  if (codeByteCount > MAX_CODE_BYTE_COUNT) {
    throw new Error(`${bundlePath} exceeds ${MAX_CODE_BYTE_COUNT} bytes without the Qur'an`);
  }
}

async function checkPhoneBuild(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runReactNative('config');
  for (const platform of PLATFORMS) {
    await runReactNative('codegen', { platform, outputPath: join(OUTPUT_DIRECTORY, platform) });
  }
  // In parallel, since hermesc uses one core, as does Metro on a two-core machine.
  await Promise.all(PLATFORMS.map(checkBundle));
}

void checkPhoneBuild();
