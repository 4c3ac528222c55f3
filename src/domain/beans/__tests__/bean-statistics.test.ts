import { buildCompletedRoast } from '@test/builders/roast';

import { calculateBeanStatistics } from '../bean-statistics';

function getStatistics(...roasts) {
  const logs = roasts.map((overrides) => buildCompletedRoast({ beanId: 'guji', ...overrides }));
  return calculateBeanStatistics(logs, 'guji');
}

it('has no figures for a bean without roasts', () => {
  expect(getStatistics()).toEqual({
    roasts: [],
    meanRating: null,
    meanWeightLossPct: null,
    meanDevelopmentRatioPct: null,
    bestRoast: null,
  });
});

it('counts only the finished roasts of the bean', () => {
  const { roasts } = getStatistics({ id: 'finished' }, { state: 'aborted' }, { beanId: 'huila' });

  expect(roasts.map(({ id }) => id)).toEqual(['finished']);
});

it('averages each figure over the roasts that have it', () => {
  const statistics = getStatistics(
    { rating: 5, chargeWeightG: 500, endWeightG: 425, firstCrackSec: 480, totalSec: 600 },
    { rating: 2, chargeWeightG: 500, endWeightG: 435, firstCrackSec: 540, totalSec: 600 },
    { firstCrackSec: null },
  );

  expect(statistics).toMatchObject({ meanRating: 3.5, meanWeightLossPct: 14, meanDevelopmentRatioPct: 15 });
});

it('picks the newest of the highest-rated roasts as the best', () => {
  expect(getStatistics({ rating: 3 }, { id: 'newer', rating: 5 }, { id: 'older', rating: 5 }).bestRoast.id).toBe(
    'newer',
  );
});

it('has no best roast if none is rated', () => {
  expect(getStatistics({ rating: null }).bestRoast).toBeNull();
});
