import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

type Navigate = () => void;

export interface LeaveGuard {
  /** The navigation that waits for the lifter's answer, or null. */
  blockedNavigation: Navigate | null;
  /** Asks the question for a navigation that the screen starts itself. */
  askToLeave(navigate: Navigate): void;
  cancelLeaving(): void;
  /** Navigates without the question. */
  leave(navigate: Navigate): void;
  /** True from the call of leave, while the screen is still visible in its transition. */
  isLeaving: boolean;
}

/** Holds back Close, Android Back and the iOS swipe while hasUnsavedWork is true. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<{ navigate: Navigate } | null>(null);
  const [allowed, setAllowed] = useState<{ navigate: Navigate } | null>(null);

  function askToLeave(navigate: Navigate): void {
    Keyboard.dismiss();
    setBlocked({ navigate });
  }

  usePreventRemove(hasUnsavedWork && !allowed, ({ data }) =>
    askToLeave(() => navigation.dispatch(data.action)),
  );
  // Runs after the render that lifts the guard, which would otherwise block this navigation too.
  useEffect(() => allowed?.navigate(), [allowed]);

  return {
    blockedNavigation: blocked?.navigate ?? null,
    askToLeave,
    cancelLeaving: () => setBlocked(null),
    leave(navigate) {
      Keyboard.dismiss();
      setBlocked(null);
      setAllowed({ navigate });
    },
    isLeaving: allowed !== null,
  };
}
