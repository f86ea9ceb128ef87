import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BUNDLED_COMPONENTS, type Component, STANDARD_LICENSE_PATHS } from './bundledComponents';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** Production dependencies that run only on the build machine. Their own dependencies are skipped too. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|fingerprint|image-utils|local-build|metro|schema-utils|env|log-box|devtools)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|convert-source-map|pngjs|tinyglobby|ws|xml2js|yargs)$/,
];
const COPYRIGHT_LINE_PATTERN = /^[\s#*]*(copyright\s+(\(c\)|©|\d{4})|©|\(c\)\s+\d{4})/i;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** The content of assets/licenses.json. Components share a text when only their copyright differs. */
interface LicenseList {
  components: { name: string; license: string; copyright: string; textIndex: number }[];
  texts: string[];
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readProjectFile(path.join(directory, 'package.json'))) as Manifest;
}

/** Applies Node's lookup. Directories are relative to the project root. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (existsSync(path.join(PROJECT_ROOT, directory))) return directory;
  if (parentDirectory === '.') throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function describePackage(directory: string): Component {
  const { name, license = 'See text', author } = readManifest(directory);
  const fileName = readdirSync(path.join(PROJECT_ROOT, directory))
    .sort()
    .find((entry) => /^(licen[cs]e|copying)/i.test(entry));
  if (fileName !== undefined) return { name, license, licensePath: path.join(directory, fileName) };

  const authorName = (typeof author === 'object' ? author.name : author)?.replace(/\s*[<(].*/, '');
  return { name, license, copyright: `Copyright ${authorName || `the ${name} authors`}` };
}

function listPackages(): Component[] {
  // Iterating a Set also visits the directories that are added meanwhile.
  const directories = new Set(['.']);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  const packages = [...directories].slice(1).map(describePackage);
  const uniquePackages = new Map(packages.map((component) => [component.name, component]));
  return [...uniquePackages.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}

function readLicenseText({ name, license, licensePath, text }: Component): string {
  if (text !== undefined) return text;
  const textPath = licensePath ?? STANDARD_LICENSE_PATHS[license];
  if (textPath === undefined)
    throw new Error(`${name} has no license file, and ${license} has no standard text`);
  return readProjectFile(textPath);
}

/** Removes the hard line breaks and the title of an MIT text, which differ between equal licenses. */
function normalizeText(lines: string[]): string {
  return lines
    .join('\n')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '' && !/^[#( ]*(the )?mit licen[cs]e[ ()mit]*$/i.test(paragraph))
    .join('\n\n');
}

export function collectLicenses(): LicenseList {
  const texts: string[] = [];
  const components = [...BUNDLED_COMPONENTS, ...listPackages()].map((component) => {
    const lines = readLicenseText(component).split(/\r?\n/);
    const copyrightLines = lines.filter((line) => COPYRIGHT_LINE_PATTERN.test(line));
    const text = normalizeText(lines.filter((line) => !copyrightLines.includes(line)));
    if (!texts.includes(text)) texts.push(text);

    return {
      name: component.name,
      license: component.license,
      copyright: component.copyright ?? copyrightLines.map((line) => line.trim()).join('\n'),
      textIndex: texts.indexOf(text),
    };
  });
  return { components, texts };
}
