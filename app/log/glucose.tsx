import { EntryLoader } from '../../components/logs/EntryLoader';
import { GlucoseForm } from '../../components/logs/GlucoseForm';

export default function LogGlucoseScreen() {
  return (
    <EntryLoader table="glucose_readings">{(entry) => <GlucoseForm {...entry} />}</EntryLoader>
  );
}
