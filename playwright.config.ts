import { createConfig } from './test/browser/create-config';

export default createConfig({ testDir: 'test/e2e', port: 8090 });
