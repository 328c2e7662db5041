import { toLocalDate } from '@/shared/utils/time';

const ALL_TYPES = ['sleep_minutes', 'resting_hr', 'heart_rate', 'active_energy_kcal', 'vo2max'];

/** A HealthSource over `readings`. A test can change `readings`, `isInstalled` and `grantedTypes`. */
export function createFakeHealthSource(overrides) {
  const source = {
    isSupported: true,
    installUrl: 'https://store.example.com/health-connect',
    isInstalled: true,
    grantedTypes: ALL_TYPES,
    readings: [],
    getAccess: async () => ({ isInstalled: source.isInstalled, grantedTypes: source.grantedTypes }),
    requestAccess: jest.fn(async () => {}),
    openSettings: jest.fn(),
    readMetrics: jest.fn(async (type, startTime) =>
      source.readings.filter(
        (reading) => reading.type === type && reading.localDate >= toLocalDate(startTime),
      ),
    ),
    ...overrides,
  };
  return source;
}
