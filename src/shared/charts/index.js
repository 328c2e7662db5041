export { LineChart } from './LineChart';
export { DEFAULT_DAY_COUNT, PeriodPicker } from './PeriodPicker';
export { Sparkline } from './Sparkline';
