export * from './amounts.ts';
export * from './apply-patch.ts';
export * from './archive-path.ts';
export * from './build-receipt.ts';
export * from './issue.ts';
export * from './receipt.ts';
