import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '@/ui/controls/ListRow';
import { ListCard } from '@/ui/layout/Card';

const EXPORT_PATHS = {
  Strong: 'Profile → Settings → Export Workouts',
  Hevy: 'Profile → Settings → Export & Import Data',
  FitNotes: 'Settings → Spreadsheet Export',
  'Formline on another phone': 'Settings → Backup and export',
};

/** Says where each app keeps its export. */
export function ExportGuide({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <ListCard style={style}>
      {Object.entries(EXPORT_PATHS).map(([appName, path]) => (
        <ListRow key={appName} title={appName} subtitle={path} />
      ))}
    </ListCard>
  );
}
