import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Wind from 'lucide-react-native/icons/wind';

export const SLEEP_TYPE = 'sleep_minutes';
export const MINUTES_PER_HOUR = 60;

/** In display order. `min` and `max` are inclusive; a test keeps them equal to the server's. */
export const METRIC_TYPES = {
  sleep_minutes: { icon: Moon, min: 0, max: 960, isDailyTotal: true },
  resting_hr: { icon: HeartPulse, min: 25, max: 120 },
  heart_rate: { icon: Activity, min: 25, max: 230 },
  active_energy_kcal: { icon: Flame, min: 0, max: 10000, isDailyTotal: true },
  vo2max: { icon: Wind, min: 10, max: 90, hasDecimals: true },
};

export const METRIC_TYPE_KEYS = Object.keys(METRIC_TYPES);
