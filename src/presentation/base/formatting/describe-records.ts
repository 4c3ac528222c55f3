import type { TFunction } from 'i18next';

import type { Bean } from '@domain/beans/bean';
import { PHASES } from '@domain/plan/phase';
import type { RoastProfile } from '@domain/profiles/roast-profile';

import type { Formatter } from './create-formatter';
import { formatDuration } from './format-duration';
import { joinParts } from './join-parts';

export function describeBean(t: TFunction, { origin, process, density }: Bean): string {
  return joinParts(
    origin,
    process !== 'other' && t(`bean.processes.${process}`),
    t(`bean.densitySummaries.${density}`),
  );
}

export function describeProfile({ formatNumber }: Formatter, profile: RoastProfile): string {
  const ratios = PHASES.map((phase) => formatNumber(profile[`${phase}Pct`])).join('\u00a0/\u00a0');
  return joinParts(`${ratios}\u00a0%`, formatDuration(profile.baseTotalSec));
}
