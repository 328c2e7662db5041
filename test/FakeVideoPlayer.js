import { View } from 'react-native';

/** A test reads `source` from the element labelled "Video player", and fires its events. */
export function FakeVideoPlayer(props) {
  return <View aria-label="Video player" {...props} />;
}
