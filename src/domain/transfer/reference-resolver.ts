import { GENERIC_BEAN, type Bean } from '@domain/beans/bean';
import { BUILT_IN_PROFILES } from '@domain/profiles/roast-profile';
import { calculateLogDifficultyIndex } from '@domain/roast/log-form';
import type { CompletedRoast, RoastLog } from '@domain/roast/roast-log';
import { toIsoDateTime } from '@domain/time/iso-date-time';

import type { Catalog } from './file-formats';
import type { ImportedArtisanLog } from './imported-records';

/** A bean made from a name alone is older than any real one, so a later restore replaces its generic properties. */
const PLACEHOLDER_UPDATED_AT = toIsoDateTime(0);

function getNameKey(name: string): string {
  return name.toLowerCase().replace(/\s/g, '');
}

/** Finds records by id, then by name without regard to case and spacing. */
class RecordIndex<Item extends { id: string; name: string }> {
  private readonly itemsById = new Map<string | null, Item>();
  private readonly itemsByNameKey = new Map<string, Item>();

  constructor(items: readonly Item[]) {
    items.forEach((item) => this.addItem(item));
  }

  addItem(item: Item): void {
    this.itemsById.set(item.id, item);
    this.itemsByNameKey.set(getNameKey(item.name), item);
  }

  findItem(id: string | null, name: string | null): Item | null {
    return this.itemsById.get(id) ?? (name === null ? null : this.itemsByNameKey.get(getNameKey(name))) ?? null;
  }
}

/** Points imported roasts at the records of a catalog, and creates the beans that it lacks. */
export class ReferenceResolver {
  readonly createdBeans: Bean[] = [];
  private readonly beans: RecordIndex<Bean>;
  private readonly profiles: RecordIndex<Catalog['profiles'][number]>;

  constructor(
    catalog: Catalog,
    private readonly createId: () => string,
  ) {
    this.beans = new RecordIndex(catalog.beans);
    this.profiles = new RecordIndex([...BUILT_IN_PROFILES, ...catalog.profiles]);
  }

  /** Returns whether `imported` has a bean or profile that `stored` lost in an earlier import. */
  canRestoreReference(stored: RoastLog, imported: RoastLog): boolean {
    return (
      (stored.beanId === null && this.beans.findItem(imported.beanId, null) !== null) ||
      (stored.profileId === null && this.profiles.findItem(imported.profileId, null) !== null)
    );
  }

  /** The name of a deleted bean or profile is not matched, so the roast stays detached. */
  resolveRoast<Roast extends RoastLog>(roast: Roast, beanName: string | null, profileName: string | null): Roast {
    const bean = this.resolveBean(roast, roast.deletedBeanName === null ? beanName : null, null);
    const profile = this.profiles.findItem(roast.profileId, roast.deletedProfileName === null ? profileName : null);
    return {
      ...roast,
      beanId: bean?.id ?? null,
      profileId: profile?.id ?? null,
      deletedProfileName: roast.deletedProfileName ?? (profile ? null : profileName),
    };
  }

  resolveArtisanLog({ log, beanName, moisturePct }: ImportedArtisanLog): CompletedRoast {
    const bean = this.resolveBean(log, beanName, moisturePct);
    return { ...log, beanId: bean?.id ?? null, difficultyIndex: calculateLogDifficultyIndex(log, bean) };
  }

  private resolveBean(roast: RoastLog, name: string | null, moisturePct: number | null): Bean | null {
    const knownBean = this.beans.findItem(roast.beanId, name);
    if (knownBean || name === null) return knownBean;

    const bean = {
      ...GENERIC_BEAN,
      id: roast.beanId ?? this.createId(),
      name,
      origin: null,
      moisturePct,
      createdAt: roast.createdAt,
      updatedAt: PLACEHOLDER_UPDATED_AT,
    };
    this.beans.addItem(bean);
    this.createdBeans.push(bean);
    return bean;
  }
}
