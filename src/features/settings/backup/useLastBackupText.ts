import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import { toLocalDate } from '@/domain/localDate';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { getLastBackup } from '@/useCases/transfer/backupStatus';

/** Returns undefined while the date loads. */
export function useLastBackupText(): string | undefined {
  const today = useToday();
  const createdAtMs = useAppQuery(['lastBackup'], getLastBackup).data;
  if (createdAtMs === undefined) return undefined;
  if (createdAtMs === null) return 'No backup yet';
  return `Last backup: ${formatRelativeDate(toLocalDate(createdAtMs), today)}`;
}
