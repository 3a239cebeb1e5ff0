import { useState } from 'react';

import {
  formatSetting,
  formatSettingValue,
  getSettingUnitLabel,
  isMaximumRaised,
  parseSetting,
  type SettingName,
} from '../../lib/account/settingValues';
import type { Settings } from '../../lib/api/types';
import { checkMaxBasal } from '../../lib/dosing/settingsRules';
import { selectBasalStatus, selectPatchNowMs } from '../../lib/patch/selectors';
import type { PatchState } from '../../lib/patch/types';
import { useServices, useWearer } from '../hooks/useServices';
import { Checkbox } from '../ui/Checkbox';
import { ConfirmDialog } from '../ui/Dialog';
import { FieldMessage } from '../ui/FieldMessage';
import { showSnackbar } from '../ui/Snackbar';
import { TextField } from '../ui/TextField';
import { SETTING_TEXTS } from './settingText';
import { SAVE_ERROR_TEXT, useSaveSettings } from './useSaveSettings';

interface SettingEditorProps {
  name: SettingName;
  settings: Settings;
  onClose: () => void;
}

/** Returns the user's text for why the patch's delivery rules out `maxBasal`, or null. */
function checkAgainstDelivery(maxBasal: number, patchState: PatchState, nowMs: number) {
  const pendingType = patchState.pendingCommand?.type;
  const isBasalChanging = pendingType === 'set_basal' || pendingType === 'temp_basal';
  if (isBasalChanging && maxBasal < patchState.settings.maxBasal) {
    return 'Your patch hasn’t confirmed the last basal change yet. Wait until it does.';
  }
  const basalStatus = selectBasalStatus(patchState, nowMs);
  return checkMaxBasal(maxBasal, basalStatus, selectPatchNowMs(patchState, nowMs));
}

/** Edits one setting, so that no other can change by accident. */
export function SettingEditor({ name, settings, onClose }: SettingEditorProps) {
  const { clock } = useServices().adapters;
  const { patch } = useWearer();
  const save = useSaveSettings();
  const { unit, [name]: storedValue } = settings;
  const { label, description } = SETTING_TEXTS[name];
  const initialText = storedValue === null ? '' : formatSettingValue(name, storedValue, unit);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [raisedValue, setRaisedValue] = useState<number | null>(null);
  const [checkedValue, setCheckedValue] = useState<number | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function saveValue(value: number) {
    const onSuccess = () => {
      showSnackbar(`${label} set to ${formatSetting(name, value, unit)}`);
      onClose();
    };
    save.mutate({ [name]: value }, { onSuccess });
  }

  function submitText() {
    const result = parseSetting(name, text, unit, storedValue);
    if (!result.isValid) return setError(result.message);
    const { value } = result;
    if (value === storedValue) return onClose();
    const deliveryError =
      name === 'maxBasal' && checkAgainstDelivery(value, patch.state.getState(), clock.getTimeMs());
    if (deliveryError) setError(deliveryError);
    else if (isMaximumRaised(name, value, storedValue)) setRaisedValue(value);
    else saveValue(value);
  }

  // Each step is a ConfirmDialog, which keeps one modal mounted: iOS drops a modal that is
  // presented while another is being dismissed.
  if (raisedValue !== null) {
    const newText = formatSetting(name, raisedValue, unit);
    const isChecked = checkedValue === raisedValue;
    return (
      <ConfirmDialog
        title={`Raise your ${label.toLowerCase()}?`}
        message={`From ${initialText} to ${newText}. This limit protects you from too much insulin. Raise it only as your care team advises.`}
        confirmLabel={`Raise to ${newText}`}
        cancelLabel="Go back"
        isConfirmDisabled={!isChecked}
        isBusy={save.isPending}
        error={save.isError ? SAVE_ERROR_TEXT : null}
        onConfirm={() => saveValue(raisedValue)}
        onDismiss={() => setRaisedValue(null)}
      >
        {/* The button takes the position of Save, so a double tap must not confirm it. */}
        <Checkbox
          label={`Yes, allow up to ${newText}`}
          isChecked={isChecked}
          onChange={(shouldCheck) => setCheckedValue(shouldCheck ? raisedValue : null)}
        />
        <FieldMessage hint={isChecked ? null : 'Tick the box to continue.'} />
      </ConfirmDialog>
    );
  }
  if (isDiscarding) {
    return (
      <ConfirmDialog
        title="Discard your change?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onDismiss={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <ConfirmDialog
      title={label}
      message={description}
      confirmLabel="Save"
      isBusy={save.isPending}
      onConfirm={submitText}
      onDismiss={() => (text === initialText ? onClose() : setIsDiscarding(true))}
    >
      <TextField
        label="New value"
        unit={getSettingUnitLabel(name, unit)}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={text}
        error={error ?? (save.isError ? SAVE_ERROR_TEXT : null)}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
    </ConfirmDialog>
  );
}
