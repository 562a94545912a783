export { LanguageSegments } from './components/LanguageSegments';
export { SignInScreen } from './screens/SignInScreen';
