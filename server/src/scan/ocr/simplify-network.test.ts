import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BUNDLED_MODELS, loadRuntime } from './paddle-models';
import { simplifyNetwork } from './simplify-network';

test.each([
  ['det', 64],
  ['rec', 48],
])('the simplified %s network gives the numbers that the published one does', async (name, height) => {
  const { InferenceSession, Tensor } = await loadRuntime();
  const stripes = Float32Array.from({ length: 3 * height * 160 }, (_, at) => Math.sin(at / 2 + at ** 0.5));
  const run = async (model) => {
    const session = await InferenceSession.create(model, { logSeverityLevel: 3, intraOpNumThreads: 1 });
    return Object.values(await session.run({ x: new Tensor('float32', stripes, [1, 3, height, 160]) }))[0].data;
  };
  const published = readFileSync(join(BUNDLED_MODELS, `ch_PP-OCRv4_${name}_infer.onnx`));
  const simplified = simplifyNetwork(published);
  expect(Buffer.from(simplified).includes('BatchNormalization')).toBe(true);

  const [before, after] = [await run(published), await run(simplified)];
  expect(after).toHaveLength(before.length);
  expect(before.reduce((most, value, at) => Math.max(most, Math.abs(value - after[at])), 0)).toBeLessThan(1e-3);
});
