import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Bundle, LinkedPackages, Platform } from './bundleRules';

/** Satisfies the release check in babel.config.js; these bundles are never run. */
const PLACEHOLDER_RELAY_URL = 'https://relay.invalid';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    env: { ...process.env, RELAY_URL: PLACEHOLDER_RELAY_URL },
    encoding: 'utf8',
  });
}

export function readLinkedPackages(): LinkedPackages {
  return JSON.parse(runReactNativeCli(['config'])).dependencies;
}

export function buildReleaseBundle(platform: Platform, bundlePath: string): Bundle {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${bundlePath}.assets`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}

/** Returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
