export { ReportProblemButton } from './components/ReportProblemButton';
export { RequestProgress } from './components/RequestProgress';
export { RequestsShortcut } from './components/RequestsShortcut';
export { ClientRequestFormScreen } from './screens/ClientRequestFormScreen';
export { ClientRequestsScreen } from './screens/ClientRequestsScreen';
