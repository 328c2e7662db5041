import { Platform } from 'react-native';

import { loadHealthConnect } from './healthConnect/loadHealthConnect';
import { METRIC_READERS } from './healthConnect/metricReaders';

/**
 * @typedef {import('@/api/schema').components['schemas']['MetricType']} MetricType
 *
 * @typedef {object} HealthReading An item of POST /metrics/sync.
 * @property {string} externalId Equal on every read of the same record, hour or date.
 * @property {MetricType} type
 * @property {number} value
 * @property {string} measuredAt
 * @property {string} localDate
 *
 * @typedef {object} HealthSource The health data on this phone.
 * @property {boolean} isSupported False on iOS, where no other member may be used.
 * @property {string} installUrl
 * @property {() => Promise<{ isInstalled: boolean, grantedTypes: MetricType[] }>} getAccess
 *   Once it reports `isInstalled`, the functions below are ready.
 * @property {() => Promise<void>} requestAccess Asks to read every type. After two refusals Android
 *   shows no dialog, and only `openSettings` helps.
 * @property {() => void} openSettings
 * @property {(type: MetricType, startTime: Date) => Promise<HealthReading[]>} readMetrics
 *   The readings of a granted type from `startTime`, which is a local midnight, until now. A period
 *   without data has no reading.
 */

/** @type {HealthSource} */
export const healthSource = {
  isSupported: Platform.OS === 'android',
  installUrl: 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',

  async getAccess() {
    const healthConnect = loadHealthConnect();
    // A missing installation is reported as either "unavailable" or "update required".
    const sdkStatus = await healthConnect.getSdkStatus();
    if (sdkStatus !== healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
      return { isInstalled: false, grantedTypes: [] };
    }
    await healthConnect.initialize();
    const readableRecordTypes = (await healthConnect.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    const grantedTypes = Object.keys(METRIC_READERS).filter((type) =>
      readableRecordTypes.includes(METRIC_READERS[type].recordType),
    );
    return { isInstalled: true, grantedTypes };
  },

  async requestAccess() {
    await loadHealthConnect().requestPermission(
      Object.values(METRIC_READERS).map(({ recordType }) => ({ accessType: 'read', recordType })),
    );
  },

  openSettings: () => loadHealthConnect().openHealthConnectSettings(),

  async readMetrics(type, startTime) {
    const { recordType, readValues } = METRIC_READERS[type];
    const values = await readValues(recordType, startTime, new Date());
    // Health Connect reports a period without data as 0.
    return values
      .filter(({ value }) => value > 0)
      .map(({ key, ...reading }) => ({ externalId: `${type}:${key}`, type, ...reading }));
  },
};
