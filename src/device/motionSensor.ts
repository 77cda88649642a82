import { Gyroscope } from 'expo-sensors';

import type { MotionSensor } from '@/services/system';

/** Android delivers about five readings a second at most without a further permission. */
const UPDATE_INTERVAL_MS = 100;

/** The gyroscope needs no permission. A phone without one emits nothing. */
export const motionSensor: MotionSensor = {
  subscribeToRotationRate(listener) {
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Gyroscope.addListener(listener);
    return () => subscription.remove();
  },
};
