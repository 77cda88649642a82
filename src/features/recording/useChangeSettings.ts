import type { Settings } from '../../domain/settings';
import { useAction } from '../../ui/hooks/useAction';
import { updateSettings } from '../../useCases/settings';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { run } = useAction(updateSettings, 'That setting could not be saved. Try again.');
  return (changes) => void run(changes);
}
