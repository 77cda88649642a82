import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/feedback';
import { logFailure } from './logFailure';

export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(logFailure('playSelection'));
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure('playSuccess'));
  },
};
