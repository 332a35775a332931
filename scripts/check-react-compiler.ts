// Fails if the React Compiler skips a component or hook in src/. A build leaves such a function unmemoized, silently.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import type { LoggerEvent } from 'babel-plugin-react-compiler';

const SOURCE_DIRECTORY = 'src';
const HOOK_NAME = /\buse([A-Z\d]|[(<])/;

function getSkipReason(event: LoggerEvent): string | null {
  switch (event.kind) {
    case 'CompileError':
      return event.detail.reason;
    case 'CompileSkip':
      return 'The function has an opt-out directive';
    case 'PipelineError':
      return event.data;
    default:
      return null;
  }
}

function listCompilerEvents(filePath: string): LoggerEvent[] {
  const source = readFileSync(filePath, 'utf8');
  const hasJsx = filePath.endsWith('.tsx');
  // The compiler considers only functions that contain JSX or call a hook.
  if (!hasJsx && !HOOK_NAME.test(source)) return [];

  const events: LoggerEvent[] = [];
  const logger = { logEvent: (_: string, event: LoggerEvent) => events.push(event) };
  transformSync(source, {
    filename: filePath,
    code: false,
    parserOpts: { plugins: hasJsx ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [['babel-plugin-react-compiler', { logger }]],
  });
  return events;
}

let compiledCount = 0;
const failures = new Set<string>();
for (const fileName of readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  if (!/\.tsx?$/.test(fileName)) continue;
  const filePath = join(SOURCE_DIRECTORY, fileName);
  for (const event of listCompilerEvents(filePath)) {
    if (event.kind === 'CompileSuccess') compiledCount++;
    const reason = getSkipReason(event);
    if (reason !== null && 'fnLoc' in event) failures.add(`${filePath}:${event.fnLoc?.start.line}: ${reason}`);
  }
}

if (failures.size > 0) throw new Error(`The React Compiler skips these functions:\n${[...failures].join('\n')}`);
if (compiledCount === 0) throw new Error('The React Compiler logged no CompileSuccess event: its logger has changed');
console.log(`The React Compiler compiles all ${compiledCount} components and hooks`);
