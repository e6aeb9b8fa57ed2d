import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { Schemas } from '../services/api';

/** Opens a link from the server, and ignores a screen that this version of the app lacks. */
export function useOpenAppLink(): (link: Schemas['AppLink']) => void {
  const container = useContext(NavigationContainerRefContext);
  return ({ screen, params }) => {
    if (container?.getRootState()?.routeNames.includes(screen)) {
      container.dispatch(CommonActions.navigate(screen, params, { pop: screen === 'Tabs' }));
    }
  };
}
