import { enableCompileCache } from 'node:module';

// With the default of 4 threads, fsync calls queue behind each other and delay reads and writes.
process.env.UV_THREADPOOL_SIZE ??= '16';
// The cache covers only modules that are imported after this call.
enableCompileCache();

const { createNodeAdapters } = await import('@crosslane/node-adapters');
const { runCli } = await import('./run-cli.ts');
await runCli(createNodeAdapters);
