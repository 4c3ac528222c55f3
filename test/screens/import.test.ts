import { screen } from '@testing-library/react-native';
import { buildAlogText } from '@test/builders/artisan-profile';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { renderApp } from '@test/support/render-app';
import { getButton, getHeading, getPhaseBar, queryButton } from '@test/support/screen-queries';
import { goBackWithSystem, pressButton, pressButtonTwice, waitSec } from '@test/support/user-actions';

installFakeTime();

const ARTISAN_FILE = { name: 'kenya.alog', text: buildAlogText() };

async function openImport(pickedFiles) {
  const context = await renderApp({}, { pickedFiles });
  await pressButton('Settings', 'Import');
  return context;
}

/** Reading and writing yield to the event loop between their batches. */
async function pressAndWait(name) {
  await pressButton(name);
  await waitSec(1);
}

describe('choosing files', () => {
  it('stays at the start when the picker is cancelled', async () => {
    await openImport([]);

    await pressAndWait('Choose files');

    expect(getHeading('Bring your roasts in')).toBeVisible();
  });

  it('reports a picker that fails', async () => {
    const { filePicker } = await openImport([]);
    filePicker.failure = 'pickerFailed';

    await pressAndWait('Choose files');

    expect(screen.getByText(/files could not be opened/)).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const { filePicker } = await openImport([]);
    filePicker.pickFiles = jest.fn(() => new Promise(() => undefined));

    await pressButton('Choose files', 'Choose files');

    expect(filePicker.pickFiles).toHaveBeenCalledTimes(1);
  });

  it('shows progress while the files are read', async () => {
    await openImport([{ name: 'large.json', readText: () => new Promise(() => undefined) }]);

    await pressAndWait('Choose files');

    expect(getHeading('Reading your files')).toBeVisible();
    expect(screen.getByRole('progressbar')).toBeVisible();
  });
});

describe('the preview', () => {
  it('shows what will be added, and writes nothing', async () => {
    const { store } = await openImport([ARTISAN_FILE]);

    await pressAndWait('Choose files');

    expect(screen.getAllByText('Added: 1')).toHaveLength(2);
    expect(store.writeCount).toBe(0);
  });

  it('names a refused file and its cause, and still offers the others', async () => {
    await openImport([{ name: 'blank.json', text: '' }, ARTISAN_FILE]);

    await pressAndWait('Choose files');

    expect(screen.getByText('blank.json')).toBeVisible();
    expect(screen.getByText('The file is empty.')).toBeVisible();
    expect(getButton('Import now')).toBeVisible();
  });

  it('reveals a long list of problems page by page', async () => {
    await openImport(Array.from({ length: 30 }, (_, index) => ({ name: `blank-${index}.json` })));
    await pressAndWait('Choose files');
    expect(screen.queryByText('blank-29.json')).toBeNull();

    await pressButton('Show more');

    expect(screen.getByText('blank-29.json')).toBeVisible();
  });

  it('finds nothing new in a file that was imported before', async () => {
    await openImport([ARTISAN_FILE]);
    await pressAndWait('Choose files');
    await pressAndWait('Import now');
    await pressButton('Back', 'Import');

    await pressAndWait('Choose files');

    expect(screen.getByText(/nothing new to import/)).toBeVisible();
    expect(queryButton('Import now')).toBeNull();
  });
});

describe('importing', () => {
  let context;

  beforeEach(async () => {
    context = await openImport([ARTISAN_FILE]);
    await pressAndWait('Choose files');
  });

  it('leads to the imported roast, which has no plan', async () => {
    await pressAndWait('Import now');

    await pressButton('Show logs', 'Kenya Nyeri');

    expect(getPhaseBar('4:40', '3:20', '2:00')).toBeVisible();
    expect(screen.getByText('Imported from Artisan')).toBeVisible();
    expect(screen.queryByText('Planned')).toBeNull();
  });

  it('runs once on a double tap', async () => {
    await pressButtonTwice('Import now');
    await waitSec(1);

    expect(await readStoredRecords(context.store, 'beans')).toHaveLength(1);
  });

  it('cannot be left while it writes', async () => {
    context.store.setItem = () => new Promise(() => undefined);
    await pressAndWait('Import now');

    await goBackWithSystem();

    expect(getHeading('Importing')).toBeVisible();
  });

  it('stops on a full disk and can be continued', async () => {
    context.store.remainingWriteCount = 0;
    await pressAndWait('Import now');
    expect(getHeading('The import has stopped')).toBeVisible();

    context.store.remainingWriteCount = Infinity;
    await pressAndWait('Continue import');

    expect(getHeading('Import complete')).toBeVisible();
    expect(await readStoredRecords(context.store, 'logs')).toHaveLength(1);
  });
});

it('restores a backup after Delete all data', async () => {
  const { fileSharer, filePicker } = await renderApp({ beans: [buildBean()], logs: buildCompletedRoasts(2) });
  await pressButton('Settings');
  await pressAndWait('Back up to a file');
  await pressButton('Delete all data', 'Delete everything', 'Settings', 'Import');
  filePicker.files = fileSharer.sharedFiles;

  await pressAndWait('Choose files');
  await pressAndWait('Import now');
  await pressButton('Back', 'Back');

  expect(getButton('Logs')).toHaveTextContent(/2 roasts/);
  expect(getButton('Beans')).toHaveTextContent(/1 bean/);
});
