import { findDevelopmentContent } from '../find-development-content';

const buildBundle = (sourcePaths: string[], text = '') => ({ name: 'ios', sourcePaths, content: Buffer.from(text) });

it.each(['/dev/index.ts', '../../dev/functions/index.ts', '/src/application/__fixtures__/fake-device.ts'])(
  'reports the source file %s',
  (sourcePath) => {
    expect(findDevelopmentContent(buildBundle([sourcePath]))).toEqual([sourcePath]);
  },
);

it.each(['mira@example.test', 'demo-hapka', 'FakeNotifier', '127.0.0.1:9099'])('reports the string %s', (text) => {
  expect(findDevelopmentContent(buildBundle([], `before${text}after`))).toEqual([text]);
});

it("accepts a library's own dev directory", () => {
  expect(findDevelopmentContent(buildBundle(['/index.ts', '/node_modules/library/dev/index.js']))).toEqual([]);
});
