export { UploadsScreen } from './screens/UploadsScreen';
