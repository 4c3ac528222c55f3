import { addMs, SECOND_MS } from '@domain/time/iso-date-time';

/** The instant at which every builder dates its record: 10:00 in the tests' time zone. */
export const NOW = '2027-01-11T09:00:00.000Z';

export function getTimeAfterSec(offsetSec) {
  return addMs(NOW, Math.round(offsetSec * SECOND_MS));
}
