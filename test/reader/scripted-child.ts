// A stand-in for the reader's child process. A job's file holds the name of a command.
import { ReadError } from '../../reader/src/invoice-reader.ts';
import { serveJobs } from '../../reader/src/pool/serve-jobs.ts';

const LIMITS = { idleBytes: 300e6, peakBytes: 600e6 };
const retainedBuffers = [];

function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

const COMMANDS = {
  getPid: () => process.pid,
  getEnvironment: () => ({ ...process.env }),
  block: blockForever,
  crash: () => process.exit(1),
  leak: () => retainedBuffers.push(Buffer.alloc(LIMITS.idleBytes, 1)),
  exhaustMemory() {
    retainedBuffers.push(Buffer.alloc(LIMITS.peakBytes, 1));
    blockForever();
  },
  killParentAndBlock() {
    process.kill(process.ppid, 'SIGKILL');
    blockForever();
  },
  refuse() {
    throw new ReadError('password_protected', 'The PDF is encrypted.');
  },
  throwWithContent() {
    throw new TypeError('Unexpected text "RNC 130999015"');
  },
};

serveJobs(async ({ files }) => COMMANDS[Buffer.from(files[0]).toString()](), LIMITS);
