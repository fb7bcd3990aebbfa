import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const modulePath = fileURLToPath(import.meta.url);

/** reader-child.ts beside this source file, or reader-child.js beside the bundle that holds it. */
export const CHILD_ENTRY_PATH = path.join(
  path.dirname(modulePath),
  `reader-child${path.extname(modulePath)}`,
);

/** The child's whole environment: it parses untrusted files, so it inherits no secret. */
const CHILD_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // With its defaults, glibc keeps freed image buffers in fragmented per-thread heaps.
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(1024 * 1024),
};

/** V8 sizes its heap by the machine's memory unless it is told otherwise. In megabytes. */
const HEAP_ARGUMENTS = ['--max-semi-space-size=4', '--max-old-space-size=384'];
/** With a heap this small, V8 would start a full collection on helper threads for every image. */
const COLLECTOR_ARGUMENTS = ['--heap-growing-percent=100', '--single-threaded-gc'];

function getLoaderArguments(entryPath: string): string[] {
  if (path.extname(entryPath) !== '.ts') return [];
  return ['--import', pathToFileURL(createRequire(modulePath).resolve('tsx')).href];
}

export function forkChild(entryPath: string, priority: number): ChildProcess {
  const child = fork(entryPath, {
    env: CHILD_ENVIRONMENT,
    execArgv: [...HEAP_ARGUMENTS, ...COLLECTOR_ARGUMENTS, ...getLoaderArguments(entryPath)],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // A higher number is a lower priority, the only change that needs no privilege.
  if (child.pid && priority > getPriority()) setPriority(child.pid, priority);
  return child;
}
