import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDeleteTemplate } from '@/api/templates';
import { Button, ConfirmSheet, IconButton, Row, Sheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { ExercisePreview } from './ExercisePreview';

/** Shows `template` with its actions. `onAssign` is undefined for a coach without a team. */
export function TemplateSheet({ template, onAssign, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const deleteTemplate = useDeleteTemplate();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openEditor() {
    onClose();
    navigation.navigate('TemplateEditor', { templateId: template.id });
  }

  function assignTemplate() {
    onClose();
    onAssign(template.id);
  }

  async function confirmDeletion() {
    await deleteTemplate.mutateAsync(template.id);
    onClose();
    showSuccess(t('templates.deletion.done'));
  }

  const footer = (
    <Row>
      <IconButton
        isLarge
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <IconButton isLarge icon={Pencil} label={t('common.edit')} onPress={openEditor} />
      <Button
        icon={Send}
        label={t('templates.library.assign')}
        disabled={!onAssign}
        onPress={assignTemplate}
        style={styles.assign}
      />
    </Row>
  );

  return (
    <Sheet title={template.title} footer={footer} onClose={onClose}>
      <ExercisePreview exercise={template} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('templates.deletion.title', { title: template.title })}
          message={t('templates.deletion.message')}
          confirmLabel={t('templates.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  assign: { flex: 1 },
});
