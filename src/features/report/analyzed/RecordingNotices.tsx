import Scissors from 'lucide-react-native/icons/scissors';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import type { SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findUnconfirmedCue } from '@/reportText/setFinding';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { Card } from '@/ui/layout/Card';
import { cardStyles } from './cardStyles';

interface RecordingNoticesProps {
  profile: AnalysisProfile;
  report: SetReport;
  isRecordingCutShort: boolean;
}

/** Explains where the report differs from what the lifter saw or heard during the set. */
export function RecordingNotices({
  profile,
  report,
  isRecordingCutShort,
}: RecordingNoticesProps): ReactNode {
  const cue = findUnconfirmedCue(report);
  return (
    <>
      {isRecordingCutShort && (
        <Card style={cardStyles.card}>
          <NoticeRow
            icon={Scissors}
            title="The recording was cut short"
            message="This report covers the reps that were filmed before it stopped."
          />
        </Card>
      )}
      {cue && (
        <Card style={cardStyles.card}>
          <NoticeRow
            icon={VolumeX}
            title="The live cue could not be confirmed"
            message={`You were cued on ${getMetricTitle(profile, cue.metric).toLowerCase()} at ${formatClockDuration(cue.timeMs)}. With the whole set measured, that rep is not flagged in it.`}
          />
        </Card>
      )}
    </>
  );
}
