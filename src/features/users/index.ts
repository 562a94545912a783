export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { UserFormScreen } from './screens/UserFormScreen';
export { UsersScreen } from './screens/UsersScreen';
