import './preview.css';

import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { sizes } from '@/shared/theme';

import { getPreviewSetting } from './previewSettings';
import { standIns } from './standIns';

const apiUrl = getPreviewSetting('apiUrl', 'http://localhost:4000');

/** The app with stand-ins for the device adapters, at phone width. */
export function PreviewApp() {
  return (
    <View style={styles.phone}>
      <App apiUrl={apiUrl} adapters={standIns} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    marginHorizontal: 'auto',
    overflow: 'hidden',
  },
});
