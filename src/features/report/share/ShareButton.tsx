import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/ui/controls/Button';
import { ShareSheet, type SharedSet } from './ShareSheet';

export function ShareButton(props: SharedSet): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Share" icon={Share} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
