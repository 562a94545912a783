export { NoticesProvider } from './context/NoticesProvider';
export { NoticesScreen } from './screens/NoticesScreen';
