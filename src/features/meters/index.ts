export { MonthlyUseChart } from './components/MonthlyUseChart';
export { ReadingCard } from './components/ReadingCard';
export { useMeterFormat } from './hooks/useMeterFormat';
export {
  findComparableReading,
  findReadingWarnings,
} from './utils/readingWarnings';
