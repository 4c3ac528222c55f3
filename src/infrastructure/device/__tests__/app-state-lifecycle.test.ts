import { AppState } from 'react-native';

import { appStateLifecycle } from '../app-state-lifecycle';

function subscribeToLifecycle() {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = appStateLifecycle.subscribe(listener);
  return { listener, unsubscribe, remove, emitState: addEventListener.mock.lastCall[1] };
}

it('reports background and foreground, and ignores the inactive state', () => {
  const { listener, emitState } = subscribeToLifecycle();

  ['inactive', 'background', 'inactive', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes its subscription', () => {
  const { unsubscribe, remove } = subscribeToLifecycle();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
