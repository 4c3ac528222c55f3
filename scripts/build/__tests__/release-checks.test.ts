import { findFontErrors, findSizeErrors, findSourceErrors } from '../release-checks';

const BUNDLE = { platform: 'ios', sizeBytes: 1000, sourcePaths: ['/index.ts', '/src/core/result.ts'] };

describe('findSizeErrors', () => {
  it('accepts a bundle at the limit', () => {
    expect(findSizeErrors({ ...BUNDLE, sizeBytes: 4_250_000 })).toEqual([]);
  });

  it('rejects a bundle one byte over the limit', () => {
    expect(findSizeErrors({ ...BUNDLE, sizeBytes: 4_250_001 })).toEqual([expect.stringContaining('received 4250001')]);
  });
});

describe('findSourceErrors', () => {
  it.each(['/dev/index.ts', '/test/builders.ts'])('rejects a bundle that contains %s', (sourcePath) => {
    const bundle = { ...BUNDLE, sourcePaths: ['/index.ts', sourcePath] };

    expect(findSourceErrors(bundle)).toEqual([expect.stringContaining(sourcePath)]);
  });

  it("accepts a dependency's own dev directory", () => {
    expect(findSourceErrors({ ...BUNDLE, sourcePaths: ['/index.ts', '/node_modules/a/dev/b.js'] })).toEqual([]);
  });

  it('rejects a source map whose paths are not relative to the project root', () => {
    const bundle = { ...BUNDLE, sourcePaths: ['/project/index.ts', '/project/dev/index.ts'] };

    expect(findSourceErrors(bundle)).toEqual([expect.stringContaining('does not list the entry')]);
  });
});

describe('findFontErrors', () => {
  it('accepts the used fonts and assets that are not fonts', () => {
    expect(findFontErrors(['Ionicons.ttf', 'PlusJakartaSans_700Bold.ttf', 'phase-end.wav'])).toEqual([]);
  });

  it.each(['MaterialIcons.ttf', 'PlusJakartaSans_400Regular.ttf', 'PlusJakartaSans_700Bold_Italic.ttf'])(
    'rejects %s',
    (fileName) => {
      expect(findFontErrors([fileName])).toEqual([expect.stringContaining(fileName)]);
    },
  );
});
