import type { ReactNode } from 'react';

import { Button, IconButton, type ButtonProps, type IconButtonProps } from './Button';
import { IsStepContext } from './Pressable';

/** A Button that moves a value by one step, so each of several rapid taps counts. */
export function StepButton(props: ButtonProps): ReactNode {
  return (
    <IsStepContext value>
      <Button {...props} />
    </IsStepContext>
  );
}

/** The IconButton form of StepButton: plus and minus, or previous and next. */
export function StepIconButton(props: IconButtonProps): ReactNode {
  return (
    <IsStepContext value>
      <IconButton {...props} />
    </IsStepContext>
  );
}
