import { useEffect, useState } from 'react';

const TEXT_HIDDEN_DURATION_MS = 4000;

/** Each call of hideText hides the text for the whole duration again. */
export function useTextHiding(): { isTextHidden: boolean; hideText(): void } {
  const [tapCount, setTapCount] = useState(0);
  useEffect(() => {
    if (tapCount === 0) return;
    const timer = setTimeout(() => setTapCount(0), TEXT_HIDDEN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);
  return { isTextHidden: tapCount > 0, hideText: () => setTapCount((count) => count + 1) };
}
