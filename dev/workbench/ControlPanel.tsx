import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState, useSyncExternalStore, useTransition, type ReactNode } from 'react';

import { toDate, toLocalDate } from '@/domain/localDate';
import type { PreviewApi } from '../controls/previewApi';
import type { PreviewControls } from '../controls/previewControls';
import { CONTROL_OPTIONS } from './controlOptions';
import { SelectField } from './SelectField';

const DAY_MS = 24 * 60 * 60 * 1000;

export function ControlPanel({ api }: { api: PreviewApi }): ReactNode {
  const controls = useSyncExternalStore(api.subscribeToControls, api.getControls);
  const [isAddingHistory, startAddingHistory] = useTransition();
  const [openedAtMs] = useState(Date.now);

  function renderSelect(name: keyof typeof CONTROL_OPTIONS, label: string): ReactNode {
    return (
      <SelectField<PreviewControls[typeof name]>
        label={label}
        options={CONTROL_OPTIONS[name]}
        value={controls[name]}
        onChange={(value) => api.setControls({ [name]: value })}
      />
    );
  }

  function setDate(localDate: string): void {
    if (!localDate) return;
    const dateOffsetMs = differenceInCalendarDays(toDate(localDate), openedAtMs) * DAY_MS;
    api.setControls({ dateOffsetMs });
  }

  return (
    <>
      <fieldset>
        <legend>Camera</legend>
        {renderSelect('cameraSource', 'Source')}
        {renderSelect('figureScenario', 'The figure does')}
        <label>
          <span>Video file</span>
          <input
            type="file"
            accept="video/*"
            onChange={({ target }) =>
              api.setControls({ cameraSource: 'file', sourceFile: target.files?.[0] ?? null })
            }
          />
        </label>
        {renderSelect('cameraPermission', 'Permission')}
        {renderSelect('cameraFailure', 'Failure')}
      </fieldset>
      <fieldset>
        <legend>System</legend>
        <label>
          <span>Date</span>
          <input
            type="date"
            value={toLocalDate(openedAtMs + controls.dateOffsetMs)}
            onChange={({ target }) => setDate(target.value)}
          />
        </label>
        {renderSelect('isPhoneShaking', 'Phone')}
        {renderSelect('freeBytes', 'Free space')}
        {renderSelect('fontScale', 'Text size')}
        {renderSelect('storeOutcome', 'Store')}
        {renderSelect('isDecodingPaused', 'Video decoder')}
        {renderSelect('isDatabaseBroken', 'Database, at launch')}
        {renderSelect('databaseReadMode', 'Database reads')}
      </fieldset>
      <button disabled={isAddingHistory} onClick={() => startAddingHistory(api.addSampleHistory)}>
        {isAddingHistory ? 'Adding…' : 'Add sample history'}
      </button>
    </>
  );
}
