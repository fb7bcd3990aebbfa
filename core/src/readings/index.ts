export * from './apply-reading.ts';
export * from './chargeable-reading.ts';
export * from './counterparty-memory.ts';
export * from './reading.ts';
export * from './receipt-rate.ts';
export * from './suggest-move.ts';
export * from './suggest-withholdings.ts';
export * from './review-queue.ts';
export { listActiveNotices } from './reading-flags.ts';
