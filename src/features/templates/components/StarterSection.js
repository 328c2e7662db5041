import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSaveTemplate } from '@/api/templates';
import {
  Button,
  Column,
  IconButton,
  ListGroup,
  Row,
  SectionHeader,
  Sheet,
  TextButton,
  useToast,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { ExercisePreview } from './ExercisePreview';
import { ExerciseRow } from './ExerciseRow';

/** Offers `starters` for the library, one by one or all at once. */
export function StarterSection({ starters }) {
  const { t, describeError } = useTranslation();
  const { showSuccess, showError } = useToast();
  const saveTemplate = useSaveTemplate();
  const [isAdding, setIsAdding] = useState(false);
  const [openStarter, setOpenStarter] = useState(null);

  async function addStarters(chosenStarters) {
    setIsAdding(true);
    try {
      // The library lists the latest save first, so saving in reverse keeps the order.
      for (const starter of [...chosenStarters].reverse()) {
        await saveTemplate.mutateAsync(starter);
      }
      showSuccess(t('templates.library.added', { count: chosenStarters.length }));
    } catch (error) {
      showError(describeError(error));
    } finally {
      setIsAdding(false);
    }
  }

  function addOpenStarter() {
    setOpenStarter(null);
    addStarters([openStarter]);
  }

  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={t('templates.library.starters')}>
        <TextButton
          label={t('templates.library.addAll')}
          isLoading={isAdding}
          onPress={() => addStarters(starters)}
        />
      </SectionHeader>
      <ListGroup>
        {starters.map((starter) => (
          <Row key={starter.id}>
            <ExerciseRow
              exercise={starter}
              tone="neutral"
              trailing={null}
              onPress={() => setOpenStarter(starter)}
              style={styles.row}
            />
            <IconButton
              icon={Plus}
              label={t('templates.library.addNamed', { title: starter.title })}
              disabled={isAdding}
              onPress={() => addStarters([starter])}
            />
          </Row>
        ))}
      </ListGroup>
      {openStarter && (
        <Sheet
          title={openStarter.title}
          footer={
            <Button
              icon={Plus}
              label={t('templates.library.add')}
              disabled={isAdding}
              onPress={addOpenStarter}
            />
          }
          onClose={() => setOpenStarter(null)}
        >
          <ExercisePreview exercise={openStarter} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  row: { flex: 1 },
});
