import { DateTimePicker } from './DateTimePicker';
import { healthSource } from './healthSource';
import { links } from './links';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { VideoPlayer } from './VideoPlayer';

/** Everything that needs a phone. Features get these from `useAdapters()`. */
export const deviceAdapters = {
  DateTimePicker,
  healthSource,
  links,
  notifications,
  sharing,
  VideoPlayer,
};
