import { createPersistedStore } from './createPersistedStore';

/** A null `origin`, and filters without `radiusKm`, follow the professional's profile. */
export function createSearchStore() {
  return createPersistedStore('search', (set, get) => ({
    kind: 'job',
    query: '',
    origin: null,
    isMapVisible: false,
    filtersByKind: { job: {}, rental: {} },

    /** `filters` replaces the filters of the tab that is selected after the other `changes`. */
    updateSearch: ({ filters, ...changes }) =>
      set(({ kind, filtersByKind }) => ({
        ...changes,
        filtersByKind: filters ? { ...filtersByKind, [changes.kind ?? kind]: filters } : filtersByKind,
      })),

    setRadius: (radiusKm) => {
      const { kind, filtersByKind, updateSearch } = get();
      updateSearch({ filters: { ...filtersByKind[kind], radiusKm } });
    },
  }));
}
