import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Cpu from 'lucide-react-native/icons/cpu';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SearchX from 'lucide-react-native/icons/search-x';
import UserX from 'lucide-react-native/icons/user-x';

import { ERROR_LOG_ADVICE } from '@/components/errorLogAdvice';
import { MAX_VIDEO_DURATION_MS } from '@/domain/draft';
import { formatBytes } from '@/domain/storage';
import type { Glyph } from '@/ui/content/Icon';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';

export type Refusal =
  | {
      outcome:
        | 'unreadable'
        | 'modelUnavailable'
        | 'trackingError'
        | 'analysisError'
        | 'storageFull'
        | 'noPerson'
        | 'noReps'
        | 'notSaved';
    }
  | { outcome: 'tooLong'; durationMs: number }
  | { outcome: 'noSpace'; requiredBytes: number; freeBytes: number };

export const MAX_DURATION_TEXT = formatCount(MAX_VIDEO_DURATION_MS / 60_000, 'minute');

export function describeRefusal(refusal: Refusal): { icon: Glyph; title: string; reason: string } {
  switch (refusal.outcome) {
    case 'unreadable':
      return {
        icon: FileWarning,
        title: 'That file will not open',
        reason: 'It is damaged, or not a video that this phone can play.',
      };
    case 'noPerson':
      return {
        icon: UserX,
        title: 'Nobody in this video',
        reason: 'We could not find a person in it. Choose one that shows your whole body.',
      };
    case 'noReps':
      return {
        icon: SearchX,
        title: 'No reps found',
        reason:
          'We saw someone, but no rep of this exercise. Check the exercise, or choose another video.',
      };
    case 'tooLong':
      return {
        icon: ClockAlert,
        title: 'That video is too long',
        reason: `It runs ${formatClockDuration(refusal.durationMs)}, and the limit is ${MAX_DURATION_TEXT}. Trim it to one set in your photo library.`,
      };
    case 'noSpace':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        reason: `Keeping this video needs ${formatBytes(refusal.requiredBytes)} free, and this phone has ${formatBytes(refusal.freeBytes)}.`,
      };
    case 'modelUnavailable':
      return {
        icon: Cpu,
        title: 'Analysis did not start',
        reason:
          'Body tracking would not load. Close other apps, or restart Formline, and try again.',
      };
    case 'trackingError':
    case 'analysisError':
      return {
        icon: Cpu,
        title: refusal.outcome === 'trackingError' ? 'Body tracking stopped' : 'Analysis stopped',
        reason: `The fault is in Formline, not your video. ${ERROR_LOG_ADVICE}`,
      };
    case 'storageFull':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        reason: 'This phone is out of space. Free some, then try again.',
      };
    case 'notSaved':
      return {
        icon: FileWarning,
        title: 'Video not saved',
        reason: `Formline could not add it to your log. ${ERROR_LOG_ADVICE}`,
      };
  }
}
