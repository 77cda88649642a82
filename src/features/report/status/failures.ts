import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import SearchX from 'lucide-react-native/icons/search-x';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';

import type { FailureReason } from '@/analysis/setReport';
import { ERROR_LOG_ADVICE } from '@/components/errorLogAdvice';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { Glyph } from '@/ui/content/Icon';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import type { Tip } from '@/ui/feedback/MessageView';
import type { AnalysisOutcome } from '../useAnalysis';

/** Outcomes that end an attempt without changing the stored set. */
const ATTEMPT_FAILURES = [
  'videoMissing',
  'videoUnreadable',
  'modelUnavailable',
  'trackingError',
  'analysisError',
  'storageFull',
  'notSaved',
] as const;

export type FailureCause = FailureReason | (typeof ATTEMPT_FAILURES)[number];

interface Failure {
  icon: Glyph;
  title: string;
  message: string;
  tips?: Tip[];
  /** 'corrected' first asks whether the exercise and the angle are right. */
  retry: 'corrected' | 'direct' | null;
}

const SET_SAVED_TEXT = 'Your set is saved and no analysis was used.';

/** UnseenReport has its own layout for noVisibleMetric. */
export const FAILURES: Record<Exclude<FailureCause, 'noVisibleMetric'>, Failure> = {
  noPerson: {
    icon: SearchX,
    title: 'No person found',
    message: `We could not see anyone in this video. ${SET_SAVED_TEXT} Next time:`,
    tips: [
      { icon: Scan, text: 'Keep head and feet in frame' },
      { icon: Sun, text: 'Put the light in front of you' },
      { icon: Ruler, text: 'Stand about 3 m from the phone' },
    ],
    retry: 'corrected',
  },
  noReps: {
    icon: Repeat,
    title: 'No reps found',
    message: `We saw you, but no complete rep of this exercise. ${SET_SAVED_TEXT}`,
    tips: [
      { icon: Dumbbell, text: 'Check the exercise and the angle' },
      { icon: MoveVertical, text: 'Film each rep from start to finish' },
      { icon: TripodGlyph, text: 'Keep the phone still' },
    ],
    retry: 'corrected',
  },
  videoMissing: {
    icon: VideoOff,
    title: 'Video not found',
    message: `This set’s video is no longer on this phone, so there is nothing to analyse. ${SET_SAVED_TEXT}`,
    retry: null,
  },
  videoUnreadable: {
    icon: FileWarning,
    title: 'Video will not open',
    message: `The file may have been damaged when the recording was cut short. ${SET_SAVED_TEXT}`,
    retry: 'direct',
  },
  modelUnavailable: {
    icon: Cpu,
    title: 'Analysis did not start',
    message: `Body tracking would not load. Close other apps, or restart Formline, and try again. ${SET_SAVED_TEXT}`,
    retry: 'direct',
  },
  trackingError: {
    icon: Cpu,
    title: 'Body tracking stopped',
    message: `The fault is in Formline, not your video. ${SET_SAVED_TEXT} ${ERROR_LOG_ADVICE}`,
    retry: 'direct',
  },
  analysisError: {
    icon: TriangleAlert,
    title: 'Analysis stopped',
    message: `Formline hit an error while measuring your reps. ${SET_SAVED_TEXT} ${ERROR_LOG_ADVICE}`,
    retry: 'direct',
  },
  storageFull: {
    icon: HardDrive,
    title: 'Not enough space',
    message: `This phone is out of space. Free some, then try again. ${SET_SAVED_TEXT}`,
    retry: 'direct',
  },
  notSaved: {
    icon: Database,
    title: 'Report not saved',
    message: `Formline could not update your log. ${SET_SAVED_TEXT} ${ERROR_LOG_ADVICE}`,
    retry: 'direct',
  },
};

/** Returns the failure of the latest attempt, or else the set's stored failureReason. */
export function getFailureCause(
  set: WorkoutSet,
  result: AnalysisOutcome | null,
): FailureCause | null {
  if (result?.outcome === 'notCorrected') return result.failureReason;
  return ATTEMPT_FAILURES.find((cause) => cause === result?.outcome) ?? set.failureReason;
}
