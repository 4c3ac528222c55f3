import { createConfig } from '../browser/create-config';

const SMALL_PHONE = { width: 320, height: 568 };

export default createConfig({
  testDir: 'test/screenshots',
  port: 8092,
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'italian-small', use: { locale: 'it-IT', viewport: SMALL_PHONE } },
    { name: 'spanish-small', use: { locale: 'es-ES', viewport: SMALL_PHONE } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
