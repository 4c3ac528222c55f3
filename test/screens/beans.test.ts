import { screen } from '@testing-library/react-native';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { renderAppWithWeather } from '@test/support/render-app';
import { getButton, getHeading, queryButton } from '@test/support/screen-queries';
import { fillFields, pickValue, pressButton, pressButtonTwice } from '@test/support/user-actions';

installFakeTime();

async function openBeans(records) {
  const context = await renderAppWithWeather(records);
  await pressButton('Beans');
  return context;
}

async function openBeanPage(logs) {
  await openBeans({ beans: [buildBean()], logs: logs.map((log) => ({ ...log, beanId: 'bean-1' })) });
  await pressButton('Guji');
}

describe('the list', () => {
  it('prompts for a first bean', async () => {
    await openBeans();

    expect(getHeading('Add your first bean')).toBeVisible();
  });

  it('can be searched once it is long', async () => {
    const lots = Array.from({ length: 10 }, (_, index) => buildBean({ id: `lot-${index}`, name: `Lot ${index}` }));
    await openBeans({ beans: [...lots, buildBean({ name: 'Nariño' })] });

    await fillFields({ Search: 'narino' });

    expect(getButton('Nariño')).toBeVisible();
    expect(queryButton(/^Lot/)).toBeNull();
  });
});

describe('the form', () => {
  it('adds a bean with every field', async () => {
    const { store } = await openBeans();
    await pressButton('Add bean');
    await fillFields({ Name: 'Huila', 'Origin (optional)': 'Colombia', 'Bean moisture (optional)': '11,5' });
    await pickValue('Process', 'Natural');
    await pickValue('Density', 'High');

    await pressButton('Save');

    expect(getButton('Huila')).toHaveTextContent(/Colombia · Natural · High density/);
    expect(await readStoredRecords(store, 'beans')).toMatchObject([{ moisturePct: 11.5 }]);
  });

  it('adds one bean on a double tap of Save', async () => {
    const { store } = await openBeans();
    await pressButton('Add bean');
    await fillFields({ Name: 'Huila' });

    await pressButtonTwice('Save');

    expect(await readStoredRecords(store, 'beans')).toHaveLength(1);
  });

  it.each([
    ['a name of only spaces', { Name: '   ' }, 'Enter a name.'],
    ['a name of 61 characters', { Name: 'a'.repeat(61) }, 'Use at most 60 characters.'],
    ['a moisture of 15', { Name: 'Huila', 'Bean moisture (optional)': '15' }, 'Enter 6 to 14 %, or leave it blank.'],
  ])('refuses %s', async (_, fields, message) => {
    await openBeans();
    await pressButton('Add bean');

    await fillFields(fields);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('renames a bean to 60 characters, also in its old logs', async () => {
    const name = 'Finca El Paraíso, lot 7, double anaerobic thermal shock 2027';
    await openBeanPage([buildCompletedRoast()]);

    await pressButton('Edit');
    await fillFields({ Name: name });
    await pressButton('Save', 'Show all roasts of this bean');

    expect(getButton(/^#1/)).toHaveTextContent(new RegExp(name));
  });
});

describe('the bean page', () => {
  it('has an empty state without roasts', async () => {
    await openBeanPage([]);

    expect(getHeading('No finished roasts yet')).toBeVisible();
  });

  it('says what is missing with one unrated roast', async () => {
    await openBeanPage([buildCompletedRoast()]);

    expect(screen.getByText('The chart appears after a second roast.')).toBeVisible();
    expect(screen.getByText('Rate a roast to find your best one here.')).toBeVisible();
  });

  it('cannot repeat a best roast that lacks a mark', async () => {
    await openBeanPage([buildCompletedRoast({ rating: 5, dryEndSec: null })]);

    expect(screen.getByText(/Add its dry end and first crack/)).toBeVisible();
    expect(queryButton('Repeat this roast')).toBeNull();
  });

  it('plans a roast of the bean', async () => {
    await openBeanPage([]);

    await pressButton('Plan a roast');

    expect(getButton('Bean')).toHaveTextContent(/Guji/);
  });

  describe('with several roasts', () => {
    beforeEach(() =>
      openBeanPage([
        buildCompletedRoast({ id: 'log-1', startedAt: getTimeAfterSec(-86_400), rating: 5, totalSec: 600 }),
        buildCompletedRoast({ id: 'log-2', batchNumber: 2, rating: 2, chargeWeightG: 500, endWeightG: 425 }),
      ]),
    );

    it('shows their count and averages', () => {
      expect(screen.getByLabelText('Finished roasts: 2')).toBeVisible();
      expect(screen.getByLabelText('Average rating: 3.5 / 5')).toBeVisible();
      expect(screen.getByLabelText('Average weight loss: 15.0 %')).toBeVisible();
      expect(screen.getByLabelText('Average development: 14.1 %')).toBeVisible();
    });

    it('summarizes the chart in words', () => {
      const name = 'Total time: from 10:00 to 11:00. First crack: from 9:00 to 9:00.';

      expect(screen.getByRole('img', { name })).toBeVisible();
    });

    it('shows the best-rated one', () => {
      expect(getButton(/^#\d/)).toHaveTextContent(/#1/);
    });
  });
});
