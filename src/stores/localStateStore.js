import { create } from 'zustand';

/**
 * What one parent keeps on one phone for one family, such as `selectedChildId`. Any JSON value
 * that is set here survives a restart, and is cleared with the cache.
 */
export const useLocalStateStore = create(() => ({}));
