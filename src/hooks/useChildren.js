import { useShallow } from 'zustand/react/shallow';
import { selectChildren } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useLocalStateStore } from '../stores/localStateStore';

/** Returns all children, archived ones included, youngest first. */
export function useChildren() {
  return useFamilyDataStore(useShallow(selectChildren));
}

/** Returns the child that the screens show, or undefined when the family has no active child. */
export function useSelectedChild() {
  const selectedChildId = useLocalStateStore((state) => state.selectedChildId);
  const activeChildren = useChildren().filter((child) => !child.archived);
  return activeChildren.find((child) => child.id === selectedChildId) ?? activeChildren[0];
}
