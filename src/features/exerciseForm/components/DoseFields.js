import Timer from 'lucide-react-native/icons/timer';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Badge, FormTextField, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

import { isValidAmount, parseCount, parseDuration } from '../utils/dose';

/** `name` is sets or reps. */
function CountField({ form, name }) {
  const { t } = useTranslation();
  const maximum = INPUT_LIMITS[name];
  return (
    <FormTextField
      form={form}
      name={name}
      label={t(`templates.form.${name}`)}
      placeholder="–"
      inputMode="numeric"
      validate={(text) =>
        isValidAmount(parseCount(text), maximum) || t('templates.form.countError', { maximum })
      }
      style={styles.count}
    />
  );
}

function findDurationError(text, t) {
  const durationSec = parseDuration(text);
  if (Number.isNaN(durationSec)) {
    return t('templates.form.durationError');
  }
  return isValidAmount(durationSec, INPUT_LIMITS.durationSec)
    ? undefined
    : t('templates.form.durationRangeError', { hours: INPUT_LIMITS.durationSec / 3600 });
}

/** Shows how the text was read, because "30" or "1:30" could also mean another unit. */
function DurationField({ form }) {
  const { t, formatDuration } = useTranslation();
  const text = useWatch({ control: form.control, name: 'duration' });
  const parsedText = findDurationError(text, t) ? '' : formatDuration(parseDuration(text) ?? 0);
  return (
    <FormTextField
      form={form}
      name="duration"
      label={t('templates.form.duration')}
      placeholder={t('templates.form.durationPlaceholder')}
      icon={Timer}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        parsedText !== '' && parsedText !== text && <Badge tone="accent" label={parsedText} />
      }
      validate={(value) => findDurationError(value, t)}
    />
  );
}

export function DoseFields({ form }) {
  return (
    <>
      <Row gap="md" style={styles.counts}>
        <CountField form={form} name="sets" />
        <CountField form={form} name="reps" />
      </Row>
      <DurationField form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flex: 1 },
});
