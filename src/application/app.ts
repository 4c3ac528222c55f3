import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhaseAlert } from '@domain/roast/phase-alerts';
import type { CompletedRoast } from '@domain/roast/roast-log';
import type { ActiveRoast } from '@domain/roast/roast-timer';
import type { Settings } from '@domain/settings/settings';
import type { CollectionName, Database, RecordTypes } from '@domain/storage/database';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import type { Services } from './services';

/** The collections that are small enough to load before the first screen. */
export type SmallCollectionName = 'beans' | 'profiles' | 'plans' | 'snapshots' | 'tips';

type RecordsState = { [Name in SmallCollectionName]: readonly RecordTypes[Name][] };

interface LogsState {
  /** Newest first. */
  logs: readonly CompletedRoast[];
  isLoaded: boolean;
  /** The single load of this launch; null until it starts. */
  loading: Promise<void> | null;
}

interface TimerState {
  roast: ActiveRoast | null;
  /** The second on display. */
  elapsedSec: number;
  lastAlert: PhaseAlert | null;
  /** The roast as it was at Finish, while Finish can still be undone. */
  resumable: { roast: ActiveRoast; expiresAt: IsoDateTime } | null;
}

interface WeatherState {
  isRefreshing: boolean;
  isOnline: boolean;
  /** Incremented by every refresh and manual save, so that an older request can tell that it is superseded. */
  revision: number;
}

interface StorageState {
  hasFailedWrite: boolean;
  unreadableCollections: readonly CollectionName[];
}

export interface StoreStates {
  settings: Settings;
  records: RecordsState;
  logs: LogsState;
  timer: TimerState;
  weather: WeatherState;
  storage: StorageState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** The first argument of every operation. Operations change the stores at once and then queue the write. */
export interface App {
  services: Services;
  database: Database;
  stores: Stores;
}

export function createStores(settings: Settings): Stores {
  return {
    settings: createStore(() => settings),
    records: createStore<RecordsState>(() => ({ beans: [], profiles: [], plans: [], snapshots: [], tips: [] })),
    logs: createStore<LogsState>(() => ({ logs: [], isLoaded: false, loading: null })),
    timer: createStore<TimerState>(() => ({ roast: null, elapsedSec: 0, lastAlert: null, resumable: null })),
    weather: createStore<WeatherState>(() => ({ isRefreshing: false, isOnline: true, revision: 0 })),
    storage: createStore<StorageState>(() => ({ hasFailedWrite: false, unreadableCollections: [] })),
  };
}
