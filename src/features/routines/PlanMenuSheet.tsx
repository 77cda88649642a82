import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import { Icon } from '@/ui/content/Icon';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { TextField } from '@/ui/controls/TextField';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';

interface PlanMenuSheetProps {
  name: string;
  note: string;
  onNoteChange(note: string): void;
  onReplace(): void;
  onRemove(): void;
  onClose(): void;
}

export function PlanMenuSheet(props: PlanMenuSheetProps): ReactNode {
  return (
    <BottomSheet
      title={props.name}
      onClose={props.onClose}
      actions={<Button label="Done" variant="tonal" onPress={props.onClose} />}
    >
      <TextField
        multiline
        label="Note"
        placeholder="Seat height, grip, a reminder"
        value={props.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={props.onNoteChange}
      />
      <Column>
        <DividedList>
          <ListRow
            leading={<Icon icon={ArrowLeftRight} />}
            title="Replace exercise"
            onPress={props.onReplace}
          />
          <ListRow
            leading={<Icon icon={Trash} color="danger" />}
            title="Remove from routine"
            titleColor="danger"
            trailing={null}
            onPress={props.onRemove}
          />
        </DividedList>
      </Column>
    </BottomSheet>
  );
}
