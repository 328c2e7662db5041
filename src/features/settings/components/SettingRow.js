import { useState } from 'react';

import { ActionRow } from '@/shared/components';

/** A row that opens the sheet which `renderSheet(onClose)` returns. */
export function SettingRow({ renderSheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {/* An undefined `trailing` gives the row its chevron. */}
      <ActionRow trailing={undefined} onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
