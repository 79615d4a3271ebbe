import { findBundleProblems, findLinkingProblems, findPackageDirectories } from './bundleRules';

describe('findBundleProblems', () => {
  it.each(['dev/fakes/camera.ts', 'relay/src/main.ts', 'node_modules/react-native-web/index.js'])(
    'reports %s in a bundle',
    sourcePath => {
      expect(findBundleProblems({ byteCount: 1, sourcePaths: ['index.js', sourcePath] })).toEqual([
        `bundle contains ${sourcePath}`,
      ]);
    },
  );

  it('accepts nested directories named dev or relay', () => {
    const sourcePaths = ['src/services/relay/client.ts', 'node_modules/zod/dev/index.js'];

    expect(findBundleProblems({ byteCount: 1, sourcePaths })).toEqual([]);
  });

  it('accepts a bundle of exactly 4 MB', () => {
    expect(findBundleProblems({ byteCount: 4_000_000, sourcePaths: [] })).toEqual([]);
  });

  it('reports a bundle over 4 MB', () => {
    expect(findBundleProblems({ byteCount: 4_000_001, sourcePaths: [] })).toEqual([
      'bundle has 4000001 bytes; expected at most 4000000',
    ]);
  });
});

describe('findPackageDirectories', () => {
  it('lists plain, scoped and nested packages once each', () => {
    const sourcePaths = [
      'src/App.tsx',
      'node_modules/zod/index.js',
      'node_modules/zod/v4/core.js',
      'node_modules/@shopify/flash-list/dist/index.js',
      'node_modules/axios/node_modules/form-data/index.js',
    ];

    expect(findPackageDirectories(sourcePaths)).toEqual([
      'node_modules/zod',
      'node_modules/@shopify/flash-list',
      'node_modules/axios/node_modules/form-data',
    ]);
  });
});

describe('findLinkingProblems', () => {
  const linkedPackages = { camera: { platforms: { ios: {}, android: null } } };

  it('accepts a package that is linked on the platform', () => {
    expect(findLinkingProblems(['camera'], linkedPackages, 'ios')).toEqual([]);
  });

  it('reports a package that is linked only on the other platform', () => {
    expect(findLinkingProblems(['camera'], linkedPackages, 'android')).toEqual([
      'camera has native code but is not autolinked',
    ]);
  });

  it('reports a package that autolinking did not find', () => {
    expect(findLinkingProblems(['haptics'], linkedPackages, 'ios')).toEqual([
      'haptics has native code but is not autolinked',
    ]);
  });
});
