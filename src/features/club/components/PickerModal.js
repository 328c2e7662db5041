import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import {
  AppText,
  ChoiceRow,
  Column,
  IconButton,
  ListGroupItem,
  ListScreen,
  Row,
  SearchField,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { joinDetails, matchesSearch } from '@/shared/utils/text';

import { NoMatchState } from './NoMatchState';

/** Returns the `options` that match `search`, with the one for `value` first. */
function listMatchingOptions(options, search, value) {
  const matches = options.filter(({ label, detail }) =>
    matchesSearch(joinDetails(label, detail), search.replace(/[/_]/g, ' ')),
  );
  return [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ];
}

/** Fills the screen, because a Sheet scrolls by itself and so cannot hold a virtualised list. */
export function PickerModal({ title, searchLabel, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = listMatchingOptions(options, search, value);

  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ListScreen
        navBar={
          <Column gap="md" style={styles.bar}>
            <Row>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
          </Column>
        }
        isGrouped
        data={matches}
        initialNumToRender={15}
        keyExtractor={(option) => option.value}
        renderItem={({ item: option, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ChoiceRow
              role="radio"
              title={option.label}
              subtitle={option.detail}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          </ListGroupItem>
        )}
        empty={<NoMatchState onClear={() => setSearch('')} />}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  title: { flex: 1 },
});
