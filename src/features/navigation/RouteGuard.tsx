import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import { usePermissions } from '@/hooks/useWorkspace';

import { NoPermissionScreen } from './NoPermissionScreen';
import { canOpenRoute, LABEL_ROUTE, SIGN_IN_ROUTE } from './routeRules';

interface RouteGuardProps {
  route: { name: string; params?: { token?: string } };
  children: ReactNode;
}

/** Wraps every screen, so that no link reaches one without the session and role that it needs. */
export function RouteGuard({ route, children }: RouteGuardProps): ReactNode {
  const { status } = useSession();
  if (status === 'loading') return null;

  const isSignedIn = status === 'signedIn';
  const redirect = <SessionRedirect isSignedIn={isSignedIn} labelToken={route.params?.token} />;
  if (route.name === SIGN_IN_ROUTE) return isSignedIn ? redirect : children;
  return isSignedIn ? <RoleGuard route={route}>{children}</RoleGuard> : redirect;
}

export function RoleGuard({ route, children }: RouteGuardProps): ReactNode {
  const { role } = usePermissions();
  return canOpenRoute(route.name, role) ? children : <NoPermissionScreen role={role} />;
}

interface SessionRedirectProps {
  isSignedIn: boolean;
  /** From a label link that arrived while signed out. It opens after sign-in. */
  labelToken: string | undefined;
}

/** Replaces the whole history, so that Back cannot return to a screen of the other state. */
function SessionRedirect({ isSignedIn, labelToken }: SessionRedirectProps): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const params = labelToken ? { token: labelToken } : undefined;
      const signedInRoutes = [
        { name: '(tabs)' },
        ...(params ? [{ name: LABEL_ROUTE, params }] : []),
      ];
      const routes = isSignedIn ? signedInRoutes : [{ name: SIGN_IN_ROUTE, params }];
      navigation.dispatch(CommonActions.reset({ routes }));
    }, [navigation, isSignedIn, labelToken]),
  );
  return null;
}
