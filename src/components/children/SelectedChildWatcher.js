import { useEffect } from 'react';
import { useSelectedChild } from '../../hooks/useChildren';
import { selectChild } from '../../services/childService';

/** Stores the child that is shown by default, so that a child the partner adds does not replace it. */
export default function SelectedChildWatcher() {
  const childId = useSelectedChild()?.id;

  useEffect(() => {
    if (childId) {
      selectChild(childId);
    }
  }, [childId]);

  return null;
}
