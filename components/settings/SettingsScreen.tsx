import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';

import { formatSetting, type SettingName } from '../../lib/account/settingValues';
import type { Settings } from '../../lib/api/types';
import { readSettings } from '../../lib/records/settingsQueries';
import { formatDate } from '../../lib/units/dateFormat';
import { GLUCOSE_UNIT_OPTIONS } from '../../lib/units/glucose';
import { useWearer } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryContent } from '../ui/States';
import { SettingEditor } from './SettingEditor';
import { SettingRow } from './SettingRow';
import { SETTING_TEXTS } from './settingText';
import { SAVE_ERROR_TEXT, useSaveSettings } from './useSaveSettings';

const SECTIONS: { title: string; names: SettingName[] }[] = [
  {
    title: 'Bolus calculator',
    names: ['targetMgdl', 'carbRatio', 'sensitivity', 'insulinActionHours'],
  },
  { title: 'Limits', names: ['maxBolus', 'maxBasal'] },
  { title: 'Glucose alarms', names: ['lowAlert', 'highAlert'] },
];

export function SettingsScreen() {
  const { records } = useWearer();
  const query = useQuery({
    queryKey: ['records', 'settings'],
    queryFn: () => readSettings(records),
  });

  return (
    <Screen title="Settings">
      <QueryContent query={query} errorTitle="Couldn’t load your settings">
        {(settings) => <SettingList settings={settings} />}
      </QueryContent>
      <RowGroup>
        <Row
          icon="person"
          title="Account"
          detail="Sign out or delete your account"
          onPress={() => router.push('/account')}
        />
      </RowGroup>
    </Screen>
  );
}

function SettingList({ settings }: { settings: Settings }) {
  const saveUnit = useSaveSettings();
  const [editedName, setEditedName] = useState<SettingName | null>(null);
  const { unit, changedAt, targetMgdl, carbRatio, sensitivity } = settings;

  return (
    <>
      {[targetMgdl, carbRatio, sensitivity].includes(null) && (
        <Banner
          tone="brand"
          icon="calculator"
          title="Set up your calculator"
          message="Enter the target, carb ratio and sensitivity from your care plan to get bolus suggestions."
        />
      )}
      <SectionHeader title="Glucose unit" />
      <Chips
        label="Glucose unit"
        options={GLUCOSE_UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) => saveUnit.mutate({ unit: nextUnit })}
      />
      <FieldMessage error={saveUnit.isError ? SAVE_ERROR_TEXT : null} />
      {SECTIONS.map(({ title, names }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {names.map((name) => {
              const value = settings[name];
              return (
                <SettingRow
                  key={name}
                  label={SETTING_TEXTS[name].label}
                  valueText={value === null ? null : formatSetting(name, value, unit)}
                  onPress={() => setEditedName(name)}
                />
              );
            })}
          </RowGroup>
        </Fragment>
      ))}
      <FieldMessage
        hint={changedAt && `Last changed ${formatDate(changedAt, 'fullDate')}`}
        isCentered
      />
      {editedName && (
        <SettingEditor name={editedName} settings={settings} onClose={() => setEditedName(null)} />
      )}
    </>
  );
}
