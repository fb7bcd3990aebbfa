// A stand-in for a reader process that cannot start.
process.exit(1);
