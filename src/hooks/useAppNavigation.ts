import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RootStackParamList, ScreenLink } from '../navigation/types';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useOpenLink(): (link: ScreenLink) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (link) => navigation.dispatch(CommonActions.navigate(link.screen, link.params)),
    [navigation]
  );
}

/** Replaces every screen above the tabs with `link`, so that Back cannot return to a paid order. */
export function useFinishFlow(): (link: ScreenLink) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (link) => {
      const stack = navigation.getParent() ?? navigation;
      const routes = [
        ...stack.getState().routes.slice(0, 1),
        { name: link.screen, params: link.params },
      ];
      stack.dispatch(
        CommonActions.reset({ index: 1, routes } as Parameters<typeof CommonActions.reset>[0])
      );
    },
    [navigation]
  );
}
