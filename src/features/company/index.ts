export { CompanySettingsScreen } from './screens/CompanySettingsScreen';
