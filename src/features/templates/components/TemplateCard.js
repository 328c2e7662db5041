import Send from 'lucide-react-native/icons/send';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { containerStyles, radii } from '@/shared/theme';

import { ExerciseRow } from './ExerciseRow';

/** `onAssign` is undefined for a coach without a team. Both callbacks take the template's id. */
export const TemplateCard = memo(function TemplateCard({ template, onOpen, onAssign }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.card}>
      <ExerciseRow
        exercise={template}
        trailing={onAssign ? null : undefined}
        onPress={() => onOpen(template.id)}
        style={styles.row}
      />
      {onAssign && (
        <IconButton
          icon={Send}
          label={t('templates.library.assignNamed', { title: template.title })}
          onPress={() => onAssign(template.id)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { ...containerStyles.card, borderRadius: radii.row, paddingHorizontal: 14 },
  row: { flex: 1, minHeight: 70 },
});
