export { LineChart } from './LineChart';
export { Sparkline } from './Sparkline';
export { shiftDate } from './geometry';
