import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

type Navigate = () => void;

export interface LeaveGuard {
  /** The navigation that is pending confirmation, or null. */
  blockedNavigation: Navigate | null;
  /** Requests confirmation of a navigation that the screen initiates. */
  requestLeave(navigate: Navigate): void;
  cancelLeave(): void;
  /** Navigates without confirmation. */
  leave(navigate: Navigate): void;
  /** True from the call of leave, while the screen is still visible in its transition. */
  isLeaving: boolean;
}

/** Blocks Close, Android Back and the iOS swipe while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<{ navigate: Navigate } | null>(null);
  const [allowed, setAllowed] = useState<{ navigate: Navigate } | null>(null);

  function requestLeave(navigate: Navigate): void {
    Keyboard.dismiss();
    setBlocked({ navigate });
  }

  usePreventRemove(hasUnsavedChanges && !allowed, ({ data }) =>
    requestLeave(() => navigation.dispatch(data.action)),
  );
  // Runs after the render that disables the guard, which would otherwise block this navigation.
  useEffect(() => allowed?.navigate(), [allowed]);

  return {
    blockedNavigation: blocked?.navigate ?? null,
    requestLeave,
    cancelLeave: () => setBlocked(null),
    leave(navigate) {
      Keyboard.dismiss();
      setBlocked(null);
      setAllowed({ navigate });
    },
    isLeaving: allowed !== null,
  };
}
