import { request } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that its first build does not count against the timeout of a test. */
export default async function buildBundle(config) {
  const client = await request.newContext({ baseURL: config.projects[0].use.baseURL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await client.get(bundlePath);
  if (!response.ok()) throw new Error(`Bundling failed with status ${response.status()}: ${await response.text()}`);
  await client.dispose();
}
