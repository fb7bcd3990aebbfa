import { spawn } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { constants, getPriority } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createInvoice, createInvoicePdf } from '../../../test/fixtures/index.ts';
import { createReaderPool } from './reader-pool.ts';

function getScriptPath(name) {
  return fileURLToPath(new URL(`../../../test/reader/${name}`, import.meta.url));
}

function startPool(options = {}) {
  const entryPath = getScriptPath('scripted-child.ts');
  const pool = createReaderPool({ processCount: 1, entryPath, ...options });
  onTestFinished(() => pool.close());
  /** Resolves to the command's result, or to its error. */
  const runCommand = (command, signal?) =>
    pool.readInvoice([Buffer.from(command)], {}, signal).catch((error) => error);
  return { pool, runCommand };
}

test('reads an invoice in a real reader process', async () => {
  const { pool } = startPool({ entryPath: undefined });
  const pdf = await createInvoicePdf(createInvoice({ ncf: 'B0100000007' }));
  expect((await pool.readInvoice([pdf])).fields.ncf.value).toBe('B0100000007');
});

test('serves jobs while another process is blocked', async () => {
  const { runCommand } = startPool({ processCount: 2 });
  runCommand('block');
  expect(await runCommand('getPid')).toBeTypeOf('number');
});

test('lowers the priority of its processes', async () => {
  const priority = Math.min(getPriority() + 1, constants.priority.PRIORITY_LOW);
  const pid = await startPool({ priority }).runCommand('getPid');
  expect(getPriority(pid)).toBe(priority);
});

test('passes a ReadError on and keeps the process', async () => {
  const { runCommand } = startPool();
  const pid = await runCommand('getPid');
  expect(await runCommand('refuse')).toMatchObject({
    name: 'ReadError',
    code: 'password_protected',
  });
  expect(await runCommand('getPid')).toBe(pid);
});

test("reports an unexpected error's stack without its message", async () => {
  const { message } = await startPool().runCommand('throwWithContent');
  expect(message).toMatch(/TypeError.*throwWithContent/s);
  expect(message).not.toContain('130999015');
});

test("hides the parent's environment and turns telemetry off", async () => {
  vi.stubEnv('JWT_SECRET', 'secret');
  onTestFinished(() => vi.unstubAllEnvs());
  const environment = await startPool().runCommand('getEnvironment');
  expect(environment).not.toHaveProperty('JWT_SECRET');
  expect(environment.ORT_DISABLE_TELEMETRY).toBe('1');
});

test.each([
  ['crash', {}, 'exited with code 1'],
  ['exhaustMemory', {}, 'exited with SIGKILL'],
  ['block', { timeoutMs: 5000 }, 'timed out'],
])('fails the job "%s" and runs the next in a new process', async (command, options, reason) => {
  const { runCommand } = startPool(options);
  const [error, pid] = await Promise.all([runCommand(command), runCommand('getPid')]);
  expect(error).toMatchObject({
    code: 'extraction_failed',
    message: expect.stringContaining(reason),
  });
  expect(pid).toBeTypeOf('number');
});

test('replaces a process that holds too much memory after a job', async () => {
  const { runCommand } = startPool();
  const results = await Promise.all(['getPid', 'leak', 'getPid'].map((name) => runCommand(name)));
  expect(results).toEqual([expect.any(Number), 1, expect.any(Number)]);
  expect(results[2]).not.toBe(results[0]);
});

test.each([{ maxQueueLength: 1 }, { maxQueueBytes: 12 }])(
  'rejects a job past %o',
  async (options) => {
    const { runCommand } = startPool(options);
    runCommand('block');
    runCommand('block');
    expect(await runCommand('getPid')).toMatchObject({ code: 'reader_busy' });
  },
);

test('drops a waiting job that is aborted', async () => {
  const { runCommand } = startPool();
  const controller = new AbortController();
  const result = runCommand('block', controller.signal);
  controller.abort();
  expect(await result).toMatchObject({ message: 'The job was aborted.' });
  expect(await runCommand('getPid')).toBeTypeOf('number');
});

test("does not hand an aborted job's result to the next job", async () => {
  const { runCommand } = startPool();
  const pid = await runCommand('getPid');
  const controller = new AbortController();
  runCommand('getEnvironment', controller.signal);
  controller.abort();
  expect(await runCommand('getPid')).toBe(pid);
});

test('close ends the processes and rejects every job', async () => {
  const { pool, runCommand } = startPool();
  const pid = await runCommand('getPid');
  const results = [runCommand('block'), runCommand('getPid')];
  await pool.close();
  const errors = await Promise.all([...results, runCommand('getPid')]);
  expect(errors.map(({ code }) => code)).toEqual([
    'extraction_failed',
    'reader_busy',
    'reader_busy',
  ]);
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

test('rejects jobs when no process can start', async () => {
  const { runCommand } = startPool({ entryPath: getScriptPath('failing-child.js') });
  expect(await runCommand('getPid')).toMatchObject({ message: 'No reader process could start.' });
});

test('waits before it restarts a process that could not start', async () => {
  const { runCommand } = startPool({ entryPath: getScriptPath('failing-child.js') });
  const onSpawn = vi.fn();
  subscribe('child_process', onSpawn);
  onTestFinished(() => unsubscribe('child_process', onSpawn));
  await runCommand('getPid');
  await delay(50);
  expect(onSpawn).not.toHaveBeenCalled();
});

test('a blocked child dies with its parent', async () => {
  const parent = spawn(process.execPath, ['--import', 'tsx', getScriptPath('killed-parent.ts')]);
  parent.stderr.resume();
  // The child inherits the parent's stderr, so "close" waits for both to exit.
  const [, signal] = await once(parent, 'close');
  expect(signal).toBe('SIGKILL');
});
