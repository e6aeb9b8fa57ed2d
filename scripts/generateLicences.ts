// Writes the licence texts that the app shows. Run it in the project's root.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'src/components/profile/generated';

const FONTS = [
  { name: 'Plus Jakarta Sans', licence: 'OFL-1.1', path: 'assets/licenses/PlusJakartaSans.txt' },
  { name: 'Wafira Naskh', licence: 'OFL-1.1', path: 'assets/licenses/WafiraNaskh.txt' },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    path: 'assets/licenses/MaterialDesignIcons.txt',
  },
];

interface LockedPackage {
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readParagraphs(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Lists the production dependencies that include a licence file, one version of each. */
function listPackages(): typeof FONTS {
  const lockFile: { packages: Record<string, LockedPackage> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8')
  );
  const packages = Object.entries(lockFile.packages)
    .filter(
      ([directory, { dev, optional, devOptional }]) =>
        directory && !(dev || optional || devOptional)
    )
    .flatMap(([directory, { license = '' }]) => {
      const name = directory.replace(/.*node_modules\//, '');
      const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
      return fileName ? { name, licence: license, path: join(directory, fileName) } : [];
    });
  return [...new Map(packages.map((item) => [item.name, item])).values()].sort((first, second) =>
    first.name < second.name ? -1 : 1
  );
}

const notices = [...FONTS, ...listPackages()].map(({ path, ...notice }) => ({
  ...notice,
  text: readParagraphs(path),
}));
const texts = [...new Set(notices.map(({ text }) => text))];
const components = notices.map(({ text, ...notice }) => ({
  ...notice,
  textIndex: texts.indexOf(text),
}));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  join(OUTPUT_DIRECTORY, 'licences.json'),
  `${JSON.stringify({ components, texts })}\n`
);
