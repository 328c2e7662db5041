import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { ListGroup, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const ROWS_PER_INCREMENT = 25;

/**
 * A ListGroup that mounts `initialCount` rows, and more on request. It bounds the work for long
 * lists inside a form or a Sheet, whose ScrollView cannot contain a virtualised list.
 */
export function IncrementalList({ items, initialCount, renderItem }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, ROWS_PER_INCREMENT);

  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <TextButton
          icon={ChevronDown}
          label={t('taskAssignment.showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_INCREMENT)}
        />
      )}
    </ListGroup>
  );
}
