import type { Result } from '@core/result';
import type { Bean } from '@domain/beans/bean';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';
import type { ActiveRoast } from '@domain/roast/roast-timer';
import type { Settings } from '@domain/settings/settings';
import type { TipPurchase } from '@domain/tips/tip-billing';
import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';

export interface RecordTypes {
  settings: Settings;
  activeRoasts: ActiveRoast;
  plans: PlannedRoast;
  logs: CompletedRoast;
  snapshots: WeatherSnapshot;
  beans: Bean;
  profiles: RoastProfile;
  tips: TipPurchase;
}

export type CollectionName = keyof RecordTypes;

export type WriteResult = Result<void, 'writeFailed'>;

export interface LoadedCollection<StoredRecord> {
  records: StoredRecord[];
  /** True if part of the collection could not be read. That part stays in storage, untouched. */
  hasUnreadableData: boolean;
}

/**
 * Writes reach storage in the order of the calls. A failed write stays queued, ahead of later ones, until a retry
 * or a later write succeeds. Load a collection once, before writing to it.
 */
export interface Database {
  load: <Name extends CollectionName>(name: Name) => Promise<LoadedCollection<RecordTypes[Name]>>;
  /** Counts a record whose write is still queued. The collection must be loaded. */
  hasRecord: (name: CollectionName, id: string) => boolean;
  /** Adds or replaces records by id. */
  save: <Name extends CollectionName>(name: Name, records: readonly RecordTypes[Name][]) => Promise<WriteResult>;
  remove: (name: CollectionName, ids: readonly string[]) => Promise<WriteResult>;
  eraseAll: () => Promise<WriteResult>;
  retryWrites: () => Promise<WriteResult>;
}

export type OpenDatabase = (onWriteResult: (result: WriteResult) => void) => Promise<Result<Database, 'unavailable'>>;
