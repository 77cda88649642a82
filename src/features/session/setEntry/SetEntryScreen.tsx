import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { DraftSetForm } from './DraftSetForm';
import { EditSetForm } from './EditSetForm';
import { loadSetEntry, type SetEntryParams } from './loadSetEntry';
import { NewSetForm } from './NewSetForm';

export function SetEntryScreen(): ReactNode {
  const { exerciseId, date, draftId, setId } = useLocalSearchParams<SetEntryParams>();
  const params = { exerciseId, date, draftId, setId };
  // The query is static: saving deletes the draft, which must not change the form as it exits.
  const query = useAppQuery(['setEntry', params], (services) => loadSetEntry(services, params), {
    isStatic: true,
  });
  const entry = query.data;
  if (entry === undefined) {
    return <QueryFallback query={query} header={<NavigationBar leading="close" />} />;
  }
  if (entry === null) return <NotFoundScreen />;
  if (entry.kind === 'draft') return <DraftSetForm {...entry} />;
  if (entry.kind === 'edit') return <EditSetForm {...entry} />;
  return <NewSetForm {...entry} />;
}
