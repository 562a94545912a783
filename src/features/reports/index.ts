export { ShareBookButton } from './components/ShareBookButton';
export { ReportsScreen } from './screens/ReportsScreen';
