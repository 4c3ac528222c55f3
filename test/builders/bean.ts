import { GENERIC_BEAN } from '@domain/beans/bean';

import { NOW } from './time';

export function buildBean(overrides = {}) {
  return {
    ...GENERIC_BEAN,
    id: 'bean-1',
    name: 'Guji',
    origin: 'Ethiopia',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}
