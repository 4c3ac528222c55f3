import { addMs, HOUR_MS } from '@domain/time/iso-date-time';
import { getTimeAfterSec, NOW } from '@test/builders/time';

import { findCurrentHour, findEasiestHour, getRoastingHours } from '../roasting-hours';

/** Starts at `NOW`, 10:00 local time. */
function buildHourly(temperaturesC = Array(48).fill(10)) {
  return temperaturesC.map((temperatureC, index) => ({
    startsAt: addMs(NOW, index * HOUR_MS),
    temperatureC,
    humidityPct: 50,
  }));
}

function getLocalHours(hours) {
  return hours.map(({ startsAt }) => new Date(startsAt).getHours());
}

describe('getRoastingHours', () => {
  it('returns 12 hours from the current one and skips the night', () => {
    const hours = getRoastingHours(buildHourly(), getTimeAfterSec(9.5 * 3600));

    expect(getLocalHours(hours)).toEqual([19, 20, 21, 22, 7, 8, 9, 10, 11, 12, 13, 14]);
  });

  it('drops an hour as soon as it ends', () => {
    expect(getLocalHours(getRoastingHours(buildHourly([10, 10]), getTimeAfterSec(3600)))).toEqual([11]);
  });

  it('returns nothing once the forecast has run out', () => {
    expect(getRoastingHours(buildHourly(), getTimeAfterSec(48 * 3600))).toEqual([]);
  });
});

describe('findEasiestHour', () => {
  it('returns the earliest hour with the lowest difficulty', () => {
    const hours = getRoastingHours(buildHourly([10, 18, 22, 30]), NOW);

    expect(findEasiestHour(hours)).toMatchObject({ temperatureC: 18, difficultyIndex: 5 });
  });

  it('returns null for no hours', () => {
    expect(findEasiestHour([])).toBeNull();
  });
});

describe('findCurrentHour', () => {
  it('returns the hour in progress', () => {
    expect(findCurrentHour(buildHourly([10, 11, 12]), getTimeAfterSec(7199)).temperatureC).toBe(11);
  });

  it('returns null if the forecast lacks that hour', () => {
    expect(findCurrentHour(buildHourly().slice(1), NOW)).toBeNull();
  });
});
