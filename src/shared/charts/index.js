export { LineChart } from './LineChart';
export { DEFAULT_DAY_COUNT, PeriodPicker } from './PeriodPicker';
export { selectPeriod } from './periods';
export { Sparkline } from './Sparkline';
export { getMovingAverages, summarizeField } from './statistics';
