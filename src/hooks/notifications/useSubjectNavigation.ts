import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../../context/dependencies';
import { useAccount } from '../../context/session';
import type { Role } from '../../types/api';
import type { ParamsByRoute } from '../../types/navigation';
import type { PushSubject } from '../../types/push';

type SubjectRoute = {
  [Name in keyof ParamsByRoute]: { name: Name; params?: ParamsByRoute[Name] };
}[keyof ParamsByRoute];

function getSubjectRoute({ type, subjectId }: PushSubject, role: Role): SubjectRoute {
  switch (type) {
    case 'service_message':
      return role === 'desk'
        ? { name: 'DeskConversation', params: { companyId: subjectId } }
        : { name: 'ServiceChat' };
    case 'trip_assigned':
    case 'trip_cancelled':
      return { name: 'CurrentTrip' };
    case 'tank_alarm':
      return { name: 'TankDetail', params: { tankId: subjectId } };
    case 'topup_submitted':
      return { name: 'DeskTopUps' };
    case 'topup_decided':
      return { name: 'TopUpDetail', params: { orderId: subjectId } };
  }
}

interface SubjectNavigation {
  container: NavigationContainerRef<ParamListBase>;
  isSubjectOpen: (subject: PushSubject) => boolean;
  openSubject: (subject: PushSubject) => void;
}

export function useSubjectNavigation(): SubjectNavigation {
  const { role } = useAccount().user;
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useSubjectNavigation needs a NavigationContainer above it');

  const isSubjectOpen = (subject: PushSubject): boolean => {
    const { name, params = {} } = getSubjectRoute(subject, role);
    const route = container.isReady() ? container.getCurrentRoute() : undefined;
    const openParams: Record<string, unknown> = { ...route?.params };
    return (
      route?.name === name &&
      Object.entries(params).every(([key, value]) => openParams[key] === value)
    );
  };

  const openSubject = (subject: PushSubject): void => {
    const { name, params } = getSubjectRoute(subject, role);
    // The account's role may have changed since the notification was shown.
    if (isSubjectOpen(subject) || !container.getRootState()?.routeNames.includes(name)) return;
    // A record gets a new screen: reusing one would carry another record's state over.
    container.dispatch(
      params
        ? StackActions.push(name, params)
        : CommonActions.navigate(name, undefined, { pop: true }),
    );
  };

  return { container, isSubjectOpen, openSubject };
}

export function useSystemNotificationTaps(): void {
  const { notifier } = useDependencies();
  const { id: userId } = useAccount().user;
  const openSubject = useEffectEvent(useSubjectNavigation().openSubject);
  useEffect(
    () =>
      notifier.subscribeToTaps((tap) => {
        if (tap.userId === userId) openSubject(tap);
      }),
    [notifier, userId],
  );
}
