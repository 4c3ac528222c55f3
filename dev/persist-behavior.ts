import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FakeBehavior, FakeBehaviorStore } from './fakes/fake-behavior';

const BEHAVIOR_KEY = 'roastcast-dev/behavior';

/** Restores the dev menu's choices and stores each change, so that they persist across a reload. */
export async function persistBehavior(behavior: FakeBehaviorStore): Promise<void> {
  const text = await AsyncStorage.getItem(BEHAVIOR_KEY);
  if (text !== null) behavior.setState(JSON.parse(text) as Partial<FakeBehavior>);
  behavior.subscribe((state) => void AsyncStorage.setItem(BEHAVIOR_KEY, JSON.stringify(state)));
}
