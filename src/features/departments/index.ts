export { DepartmentsScreen } from './screens/DepartmentsScreen';
