import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces every screen above the tabs with `routeName`, as soon as that is not null. */
export function useJobRedirect(
  routeName: 'JobDetail' | 'SubmitConfirmation' | null,
  assignmentId: string,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!routeName) return;
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), { name: routeName, params: { assignmentId } }];
      return CommonActions.reset({ ...state, routes, index: 1 });
    });
  }, [assignmentId, navigation, routeName]);
}
