export * from './scrub-crash-report.ts';
