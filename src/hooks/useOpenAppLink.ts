import { CommonActions } from '@react-navigation/native';
import type { Schemas } from '../services/api';
import { useAppNavigation } from './useAppNavigation';

/** Opens a link from the server, and ignores a screen that this version of the app lacks. */
export function useOpenAppLink(): (link: Schemas['AppLink']) => void {
  const navigation = useAppNavigation();
  return ({ screen, params }) => {
    const stack = navigation.getParent() ?? navigation;
    const routeNames: string[] = stack.getState().routeNames;
    if (routeNames.includes(screen)) {
      stack.dispatch(CommonActions.navigate(screen, params, { pop: screen === 'Tabs' }));
    }
  };
}
