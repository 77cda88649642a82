import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/useCases/settings';
import { useAction } from './useAction';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { run } = useAction(updateSettings, 'That setting was not saved. Try again.');
  return (changes) => void run(changes);
}
