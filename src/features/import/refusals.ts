import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Cpu from 'lucide-react-native/icons/cpu';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { MAX_VIDEO_DURATION_MS } from '@/domain/draft';
import { formatBytes } from '@/domain/storage';
import type { Glyph } from '@/ui/content/Icon';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';

export type Refusal =
  | { outcome: 'unreadable' | 'modelUnavailable' | 'notSaved' }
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
    case 'notSaved':
      return {
        icon: HardDrive,
        title: 'Video not saved',
        reason: 'It could not be written to this phone. Check that it has free space.',
      };
  }
}
