import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BasalProgram } from '../../lib/api/types';
import { spacing } from '../../lib/theme/metrics';
import { usePatchState } from '../patch/usePatchState';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { MessageCard } from '../ui/States';
import { BasalSteps } from './BasalGraph';
import { describeDailyUnits } from './basalText';
import { ProgramCard } from './ProgramCard';
import { ActivateProgramDialog, DeleteProgramDialog } from './ProgramDialogs';

interface OpenProgramProps {
  program: BasalProgram;
  onOpenDialog: (name: keyof typeof DIALOGS) => void;
}

const DIALOGS = { activate: ActivateProgramDialog, delete: DeleteProgramDialog };

const createProgram = () => router.navigate('/basal/program');

/** The active program is always open. One other program opens on a tap. */
export function ProgramList() {
  const { programs } = usePatchState();
  const [openId, setOpenId] = useState<string | null>(null);
  const [dialog, setDialog] = useState<{ name: keyof typeof DIALOGS; program: BasalProgram }>();

  if (programs.length === 0) {
    return (
      <MessageCard
        icon="analytics"
        tone="insulin"
        title="No basal program yet"
        message="A program sets your background insulin for each hour. Use the rates from your care team."
      >
        <Button label="New program" icon="add" onPress={createProgram} />
      </MessageCard>
    );
  }

  const activeFirst = [...programs].sort(
    (left, right) => Number(right.active) - Number(left.active),
  );
  const ProgramDialog = dialog && DIALOGS[dialog.name];
  return (
    <>
      <SectionHeader title="Programs" />
      {activeFirst.map((program) =>
        program.active || program.id === openId ? (
          <OpenProgram
            key={program.id}
            program={program}
            onOpenDialog={(name) => setDialog({ name, program })}
          />
        ) : (
          <RowGroup key={program.id}>
            <Row
              title={program.name}
              detail={describeDailyUnits(program.segments)}
              leading={
                <View style={styles.thumbnail}>
                  <BasalSteps segments={program.segments} height={40} />
                </View>
              }
              onPress={() => setOpenId(program.id)}
            />
          </RowGroup>
        ),
      )}
      <Button label="New program" icon="add" variant="link" onPress={createProgram} />
      {ProgramDialog && (
        <ProgramDialog program={dialog.program} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}

function OpenProgram({ program, onOpenDialog }: OpenProgramProps) {
  const { id, name, active } = program;
  const createAction = (label: string) => ({
    label,
    accessibilityLabel: `${label} ${name}`,
    isCompact: true,
    style: styles.action,
  });

  return (
    <ProgramCard program={program} badge={active && <ActiveProgramBadge />}>
      <View style={styles.actions}>
        <Button
          {...createAction('Edit')}
          variant="secondary"
          onPress={() => router.navigate(`/basal/program?id=${id}`)}
        />
        <Button
          {...createAction('Copy')}
          variant="secondary"
          onPress={() => router.navigate(`/basal/program?copyOf=${id}`)}
        />
        {!active && (
          <>
            <Button
              {...createAction('Delete')}
              variant="danger"
              onPress={() => onOpenDialog('delete')}
            />
            <Button {...createAction('Activate')} onPress={() => onOpenDialog('activate')} />
          </>
        )}
      </View>
    </ProgramCard>
  );
}

function ActiveProgramBadge() {
  const { patch, pendingCommand } = usePatchState();
  if (pendingCommand?.status === 'unconfirmed' && pendingCommand.type !== 'bolus') {
    return <Badge label="Checking" tone="warning" icon="help-circle" />;
  }
  if (patch?.state !== 'active') return <Badge label="Not running" tone="exercise" icon="pause" />;
  return <Badge label="Active" tone="inRange" icon="checkmark-circle" />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: '40%' },
});
