export { JobQuotes } from './components/JobQuotes';
export { useWaitingQuoteCount } from './hooks/useQuoteLists';
export { FaultQuoteFormScreen } from './screens/FaultQuoteFormScreen';
export { QuoteFormScreen } from './screens/QuoteFormScreen';
export { QuotesScreen } from './screens/QuotesScreen';
