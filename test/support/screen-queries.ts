import { screen } from '@testing-library/react-native';

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns the phase bar that shows these three times. */
export function getPhaseBar(drying, maillard, development) {
  return screen.getByRole('img', { name: `Drying ${drying}, Maillard ${maillard}, Development ${development}` });
}
