export * from './plans.ts';
export * from './subscriptions.ts';
