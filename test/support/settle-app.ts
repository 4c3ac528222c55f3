import { act, screen } from '@testing-library/react-native';

import { flushPromises } from './fake-time';

/** The test renderer accepts text outside `<Text>`, which is an error on a phone. */
function assertNoBareText({ type, children }) {
  if (type === 'Text') return;
  for (const child of children ?? []) {
    if (typeof child === 'string') throw new Error(`Text "${child}" is rendered in <${type}>, outside <Text>`);
    assertNoBareText(child);
  }
}

/** Resolves once the app has finished all work that waits for no timer. */
export async function settleApp() {
  await act(flushPromises);
  [screen.toJSON() ?? []].flat().forEach(assertNoBareText);
}
