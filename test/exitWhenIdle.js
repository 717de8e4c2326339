// Jest gives a worker 500 ms to exit, and V8 needs longer to dispose of a large heap, which
// `process.exit` skips. An open timer or handle prevents this event, so Jest still reports it.
process.once('beforeExit', () => process.exit());
