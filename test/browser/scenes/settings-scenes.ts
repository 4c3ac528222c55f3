import { buildAlogText } from '@test/builders/artisan-profile';

import { failStorageWrites, suspendBatches } from '../page-faults';
import { buildSampleRecords } from '../seeds';
import { tapInTurn } from './library-scenes';

const settingsTile = (t) => t('settings.title');
const openTipJar = tapInTurn(settingsTile, (t) => t('tips.title'));

function createTipSteps(storeButtonName) {
  return async (app) => {
    await openTipJar(app);
    await app.tapContaining(app.t('tips.products.tip_small'));
    await app.tap(storeButtonName);
  };
}

function createImportSteps(files, shouldConfirm = false) {
  return async (app) => {
    await tapInTurn(settingsTile, (t) => t('settings.importHelp'))(app);
    await app.pickFiles(files);
    await app.getText(app.t('import.chooseOthers')).waitFor();
    if (!shouldConfirm) return;
    await app.tap(app.t('import.confirm'));
    await app.getText(app.t('import.done.title')).waitFor();
  };
}

const BAD_FILES = { 'roasts.csv': 'date,bean\n2027-01-01,Guji\n', 'cut-off.alog': buildAlogText().slice(0, 200) };

export const SETTINGS_SCENES = {
  settings: { steps: tapInTurn(settingsTile) },
  'settings-language-sheet': { steps: tapInTurn(settingsTile, (t) => t('settings.language')) },
  'settings-theme-sheet': { steps: tapInTurn(settingsTile, (t) => new RegExp(`^${t('settings.theme')}`)) },
  'settings-delete-sheet': { steps: tapInTurn(settingsTile, (t) => t('settings.deleteAll.label')) },
  'settings-privacy-sheet': { steps: tapInTurn(settingsTile, (t) => t('privacy.title')) },
  'settings-attributions-sheet': { steps: tapInTurn(settingsTile, (t) => t('attributions.title')) },
  tips: { steps: openTipJar },
  'tips-loading': { behavior: { billing: 'slow' }, steps: openTipJar },
  'tips-unavailable': { behavior: { billing: 'unavailable' }, steps: openTipJar },
  'tips-cancelled': { steps: createTipSteps('Cancel purchase') },
  'tips-pending': { behavior: { billing: 'pending' }, steps: createTipSteps('Confirm purchase') },
  'tips-thanks': { steps: createTipSteps('Confirm purchase') },
  'import-start': { steps: tapInTurn(settingsTile, (t) => t('settings.importHelp')) },
  'import-preview': {
    records: buildSampleRecords(),
    steps: createImportSteps({ 'kenya.alog': buildAlogText(), ...BAD_FILES }),
  },
  'import-nothing': { steps: createImportSteps(BAD_FILES) },
  'import-progress': {
    steps: async (app) => {
      await createImportSteps({ 'kenya.alog': buildAlogText() })(app);
      await suspendBatches(app);
      await app.tap(app.t('import.confirm'));
    },
  },
  'import-interrupted': {
    steps: async (app) => {
      await createImportSteps({ 'kenya.alog': buildAlogText() })(app);
      await failStorageWrites(app);
      await app.tap(app.t('import.confirm'));
    },
  },
  'import-done': { steps: createImportSteps({ 'kenya.alog': buildAlogText() }, true) },
};
