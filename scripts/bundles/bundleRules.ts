const MAX_BUNDLE_BYTES = 4_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|relay)\/|(^|\/)node_modules\/react-native-web\//;

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  byteCount: number;
  /** Relative to the project root, with forward slashes. */
  sourcePaths: string[];
}

/** The `dependencies` field that `react-native config` prints. */
export type LinkedPackages = Record<
  string,
  { platforms: Record<Platform, object | null> } | undefined
>;

export function findBundleProblems({ byteCount, sourcePaths }: Bundle): string[] {
  const problems = sourcePaths
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `bundle contains ${sourcePath}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`bundle has ${byteCount} bytes; expected at most ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}

/** Returns the directory of each npm package that contributes one of `sourcePaths`. */
export function findPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath => sourcePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

export function findLinkingProblems(
  nativePackageNames: string[],
  linkedPackages: LinkedPackages,
  platform: Platform,
): string[] {
  return nativePackageNames
    .filter(packageName => !linkedPackages[packageName]?.platforms[platform])
    .map(packageName => `${packageName} has native code but is not autolinked`);
}
