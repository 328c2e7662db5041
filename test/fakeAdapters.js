import { TextInput } from 'react-native';

import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeNotifications } from './fakeNotifications';
import { FakeVideoPlayer } from './FakeVideoPlayer';

/** A test picks an instant by changing the text of the field labelled "Date picker". */
function FakeDateTimePicker({ onConfirm, onClose }) {
  function pickDate(timestamp) {
    onConfirm(new Date(timestamp));
    onClose();
  }
  return <TextInput aria-label="Date picker" onChangeText={pickDate} />;
}

/** `initialUrl` is a cold start by deep link; `emitUrl` is a warm one. */
export function createFakeLinks({ initialUrl } = {}) {
  const links = {
    subscribeToUrls(listener) {
      links.emitUrl = listener;
      if (initialUrl) {
        listener(initialUrl);
      }
      return () => {};
    },
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
  };
  return links;
}

export function createFakeAdapters(overrides) {
  return {
    DateTimePicker: FakeDateTimePicker,
    VideoPlayer: FakeVideoPlayer,
    healthSource: createFakeHealthSource(),
    notifications: createFakeNotifications(),
    links: createFakeLinks(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    ...overrides,
  };
}
