export { LineChart } from './LineChart';
export { Sparkline } from './Sparkline';
