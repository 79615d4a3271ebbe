import { mkdirSync, readdirSync } from 'node:fs';

import { dependencies } from '../package.json';
import {
  findBundleProblems,
  findLinkingProblems,
  findPackageDirectories,
  PLATFORMS,
  type LinkedPackages,
  type Platform,
} from './bundles/bundleRules';
import {
  buildReleaseBundle,
  compileBytecode,
  readLinkedPackages,
} from './bundles/reactNativeTools';

const OUTPUT_DIRECTORY = 'build/bundles';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Includes bundled packages that package.json does not declare, which autolinking would skip. */
function findNativePackageNames(sourcePaths: string[]): string[] {
  const declaredPaths = Object.keys(dependencies).map(name => `node_modules/${name}`);
  return findPackageDirectories([...declaredPaths, ...sourcePaths])
    .filter(directory => readdirSync(directory).some(fileName => fileName.endsWith('.podspec')))
    .map(directory => directory.replace(/^.*node_modules\//, ''))
    .filter(packageName => packageName !== 'react-native');
}

function checkPlatform(platform: Platform, linkedPackages: LinkedPackages): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bundle = buildReleaseBundle(platform, bundlePath);
  const bytecodeByteCount = compileBytecode(bundlePath);
  const nativePackageNames = findNativePackageNames(bundle.sourcePaths);
  console.log(
    `${platform}: ${formatMegabytes(bundle.byteCount)} of JavaScript, ` +
      `${formatMegabytes(bytecodeByteCount)} of Hermes bytecode, ` +
      `${nativePackageNames.length} native libraries`,
  );

  const problems = [
    ...findBundleProblems(bundle),
    ...findLinkingProblems(nativePackageNames, linkedPackages, platform),
  ];
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

function main(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const linkedPackages = readLinkedPackages();
  PLATFORMS.forEach(platform => checkPlatform(platform, linkedPackages));
}

main();
