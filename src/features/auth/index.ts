export { LanguageSegments } from './components/LanguageSegments';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { PasswordCodeScreen } from './screens/PasswordCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
