import { createConfig } from '../browser/create-config';

export default createConfig({
  testDir: 'test/navigation-timing',
  port: 8091,
  serverArguments: '--no-dev --minify',
  workers: 1,
  timeout: 600_000,
});
