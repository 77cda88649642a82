import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/ui/controls/Button';

export function LogSetButton(props: Pick<ButtonProps, 'variant' | 'style'>): ReactNode {
  const openPicker = (): void => router.push('/exercises?purpose=log');
  return <Button isSmall label="Log a set" icon={Plus} onPress={openPicker} {...props} />;
}
