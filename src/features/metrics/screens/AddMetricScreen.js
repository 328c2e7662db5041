import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAddMetric } from '@/api/metrics';
import {
  Button,
  Chip,
  DiscardGuard,
  ErrorNotice,
  FormScreen,
  NavBar,
  Row,
  SectionHeader,
  useToast,
} from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { toLocalDate } from '@/shared/utils/time';

import { MetricDateField } from '../components/MetricDateField';
import { MetricValueFields } from '../components/MetricValueFields';
import { parseMetricValue } from '../utils/metricInput';
import { METRIC_TYPE_KEYS, METRIC_TYPES, SLEEP_TYPE } from '../utils/metricTypes';

function MetricTypeChips({ selectedType, onSelect }) {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('metrics.form.type')}>
      {METRIC_TYPE_KEYS.map((type) => (
        <Chip
          key={type}
          icon={METRIC_TYPES[type].icon}
          label={t(`metrics.types.${type}.short`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

export function AddMetricScreen({ navigation, route }) {
  const { t } = useTranslation();
  const addMetric = useAddMetric();
  const { showSuccess } = useToast();
  // The type is not a form field, so that choosing one does not count as an unsaved change.
  const [type, setType] = useState(route.params?.type ?? SLEEP_TYPE);
  const form = useForm({
    defaultValues: { value: '', hours: '', minutes: '', localDate: toLocalDate(new Date()) },
  });
  const { submit, isSubmitting, error } = useFormSubmit(form, async (fields) => {
    await addMetric({ type, value: parseMetricValue(type, fields), localDate: fields.localDate });
    showSuccess(t('metrics.form.saved'));
    navigation.goBack();
  });

  function selectType(nextType) {
    setType(nextType);
    form.clearErrors();
  }

  return (
    <FormScreen
      navBar={<NavBar isModal title={t('metrics.addValue')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <MetricTypeChips selectedType={type} onSelect={selectType} />
      <SectionHeader title={t(`metrics.types.${type}.name`)} />
      <MetricValueFields form={form} type={type} onSubmit={submit} />
      <SectionHeader
        title={t(type === SLEEP_TYPE ? 'metrics.form.wakeDate' : 'metrics.form.date')}
      />
      <MetricDateField form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
