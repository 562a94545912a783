import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the tabs when the screen is the only one in the stack. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('Home'));
    }
  };
}
