import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/feedback';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from './deviceLogger';

export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(createErrorHandler(deviceLogger, 'playSelection'));
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(
      createErrorHandler(deviceLogger, 'playSuccess'),
    );
  },
};
