import { expect, test } from 'vitest';
import { packages } from '../../package-lock.json';

test('the lockfile names no registry', () => {
  expect(Object.values(packages).filter(({ resolved }) => resolved?.includes('://'))).toEqual([]);
});

// The script downloads CUDA on Linux. Only a recent npm obeys `allowScripts`, but each runs only the scripts that the
// lockfile marks. npm marks this one again when the package is updated: delete that line.
test("the lockfile does not mark onnxruntime-node's install script", () => {
  expect(packages['node_modules/onnxruntime-node']).not.toHaveProperty('hasInstallScript');
});
