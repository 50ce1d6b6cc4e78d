import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSING = ['GO_BACK', 'POP', 'REPLACE'];

/**
 * Has a screen close or replace itself, and nothing once it has gone. Left alone, a stack does so to whichever screen
 * is on top, which after a slow save may be another, or the tabs.
 */
export function ownScreenRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !CLOSING.includes(action.type)) return router.getStateForAction(state, action, options);
      if (!state.routes.some(({ key }) => key === action.source)) return state;
      return router.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}
