import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';

/** Renders the first `initialCount` of `items`, and a button that reveals the others. */
export default function ExpandableRows({ items, initialCount, renderItem }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, items.length - initialCount);

  return (
    <>
      {items.slice(0, items.length - hiddenCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('sleepTraining.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
