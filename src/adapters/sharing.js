import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  /** Writes the string `content` to the cache directory and opens the share sheet for it. */
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
};
