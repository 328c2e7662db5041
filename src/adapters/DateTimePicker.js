import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

function AndroidPicker({ mode, value, minimumDate, maximumDate, onConfirm, onClose }) {
  const openDialogs = useEffectEvent(() => {
    // A picker that stays mounted without a dialog could not be opened again.
    function handleError(error) {
      console.warn(error);
      onClose();
    }

    function openDialog(dialogMode, dialogValue, onPick) {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: dialogValue,
        minimumDate,
        maximumDate,
        onValueChange: (_event, date) => onPick(date),
        onDismiss: onClose,
        onError: handleError,
      });
    }

    function confirmDate(date) {
      onConfirm(date);
      onClose();
    }

    // Android has no combined dialog; mode 'datetime' would silently ask for the date only.
    if (mode === 'datetime') {
      openDialog('date', value, (date) => openDialog('time', date, confirmDate));
    } else {
      openDialog(mode, value, confirmDate);
    }
  });

  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker({ title, value, onConfirm, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);

  function confirmDate() {
    onConfirm(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <NativePicker
        display="spinner"
        themeVariant="dark"
        textColor={colors.foreground}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
        {...pickerProps}
      />
    </Sheet>
  );
}

/**
 * Open for as long as it is mounted. `mode` is date, time or datetime. It calls `onConfirm(date)`
 * for a choice, and then, or on cancel, `onClose`. Android applies `minimumDate` and `maximumDate`
 * to the date only, so callers validate the result.
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
