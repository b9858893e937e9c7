import { enableCompileCache } from 'node:module';

// The cache covers only modules that are imported after this call.
enableCompileCache();

const { createNodeAdapters } = await import('@crosslane/node-adapters');
const { runCli } = await import('./run-cli.ts');
await runCli(createNodeAdapters);
