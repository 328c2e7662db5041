import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

import { Button, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, textStyles } from '@/shared/theme';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function parseInput(mode, text, initialValue) {
  const dateText = mode === 'time' ? lightFormat(initialValue, 'yyyy-MM-dd') : text.slice(0, 10);
  const timeText = mode === 'date' ? lightFormat(initialValue, 'HH:mm') : text.slice(-5);
  return new Date(`${dateText}T${timeText}`);
}

export function DateTimePicker({ title, mode, value, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const [text, setText] = useState(lightFormat(value, pattern));

  function confirmInput() {
    onConfirm(parseInput(mode, text, value));
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!text} onPress={confirmInput} />}
    >
      <input
        type={type}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}

const inputStyle = {
  ...textStyles.input,
  padding: spacing.lg,
  border: `1px solid ${colors.borderSubtle}`,
  borderRadius: radii.input,
  background: colors.backgroundRaised,
};
