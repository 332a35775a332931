import { resolve } from 'node:path';
import { transformSync } from '@babel/core';
import metroConfig from '../../metro.config';

function compileHook(body: string) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'android', isDev: false, supportsReactCompiler: true };
  return transformSync(`export function useTotal(load) { useId(); ${body} }`, { filename: 'src/use-total.ts', caller });
}

function resolveFile(filePath: string) {
  const context = { resolveRequest: () => ({ type: 'sourceFile', filePath: resolve(filePath) }) };
  return metroConfig.resolver.resolveRequest(context, filePath, 'android');
}

test('the build memoizes a hook', () => {
  expect(compileHook('return [load];').code).toContain('react/compiler-runtime');
});

test('the build fails on a hook that the React Compiler cannot compile', () => {
  expect(() => compileHook('try { return load(); } finally { load(); }')).toThrow(/TryStatement/);
});

test('the build accepts a file of the app', () => {
  expect(resolveFile('src/shell/app.tsx').filePath).toBe(resolve('src/shell/app.tsx'));
});

test.each(['dev', 'test', 'bench', 'scripts'])('the build fails on a file from %s/', (directory) => {
  expect(() => resolveFile(`${directory}/index.ts`)).toThrow('must not contain');
});
