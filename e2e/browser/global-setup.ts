import type { TestProject } from 'vitest/node';
import { startPreviewServer } from './support/preview-server.ts';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function setUpPreview(project: TestProject): Promise<() => void> {
  const server = await startPreviewServer();
  project.provide('previewUrl', server.url);
  return server.stop;
}
