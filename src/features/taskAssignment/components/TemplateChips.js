import Pencil from 'lucide-react-native/icons/pencil';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Row, SkeletonBlock } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';

const RECENT_TEMPLATE_COUNT = 5;

/** The first of `templates`, after a chip for a blank task, which calls `onChoose()`. */
export function TemplateChips({ templates = [], isLoading, source, onChoose }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label={t('taskAssignment.exercise.title')}>
        <Chip
          icon={Pencil}
          label={t('taskAssignment.exercise.blank')}
          isSelected={!source}
          onPress={() => source && onChoose()}
        />
        {templates.slice(0, RECENT_TEMPLATE_COUNT).map((template) => (
          <Chip
            key={template.id}
            label={template.title}
            isSelected={template.id === source?.id}
            onPress={() => onChoose(template)}
            style={styles.chip}
          />
        ))}
      </Row>
      {isLoading && <SkeletonBlock width={140} height={sizes.touchTarget} />}
      {isLoading && <SkeletonBlock width={110} height={sizes.touchTarget} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, gap: spacing.sm },
  chip: { maxWidth: 220 },
});
