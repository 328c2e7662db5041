import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  FormTextField,
  IconButton,
  Row,
  SectionHeader,
  TextButton,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

/** `children` are the step's buttons. */
function StepField({ form, index, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText aria-hidden variant="numberSmall" color={colors.accent} style={styles.number}>
        {index + 1}
      </AppText>
      <FormTextField
        form={form}
        name={`stepFields.${index}.text`}
        label={t('templates.form.step', { number: index + 1 })}
        placeholder={t('templates.form.stepPlaceholder')}
        isLabelHidden
        maxCharacters={INPUT_LIMITS.step}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={styles.field}
      />
      {children}
    </Row>
  );
}

function MoveButtons({ index, stepCount, onMove }) {
  const { t } = useTranslation();

  function moveStep(targetIndex) {
    playSelectionHaptic();
    onMove(index, targetIndex);
  }

  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('templates.form.moveStepUp', { number: index + 1 })}
        disabled={index === 0}
        onPress={() => moveStep(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('templates.form.moveStepDown', { number: index + 1 })}
        disabled={index === stepCount - 1}
        onPress={() => moveStep(index + 1)}
      />
    </>
  );
}

/** Reordering is a mode, because three buttons would leave no room for the text on a small phone. */
export function StepFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({
    control: form.control,
    name: 'stepFields',
  });
  const [isReordering, setIsReordering] = useState(false);

  return (
    <>
      <SectionHeader title={t('templates.form.steps')}>
        {fields.length > 1 && (
          <TextButton
            label={t(isReordering ? 'common.done' : 'templates.form.reorderSteps')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </SectionHeader>
      {fields.map(({ id }, index) => (
        <StepField key={id} form={form} index={index}>
          {isReordering ? (
            <MoveButtons index={index} stepCount={fields.length} onMove={move} />
          ) : (
            <IconButton
              icon={X}
              label={t('templates.form.removeStep', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </StepField>
      ))}
      {fields.length < INPUT_LIMITS.stepCount ? (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('templates.form.addStep')}
          onPress={() => append({ text: '' })}
        />
      ) : (
        <AppText variant="secondary">
          {t('templates.form.stepLimit', { maximum: INPUT_LIMITS.stepCount })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, textAlign: 'center' },
  field: { flex: 1 },
});
