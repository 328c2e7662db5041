import { DateTimePicker } from './DateTimePicker';
import { healthSource } from './healthSource';
import { links } from './links';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { VideoPlayer } from './VideoPlayer';

export const standIns = {
  DateTimePicker,
  healthSource,
  links,
  notifications,
  sharing,
  VideoPlayer,
};
