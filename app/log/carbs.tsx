import { EntryLoader } from '../../components/logs/EntryLoader';
import { CarbsForm } from '../../components/logs/CarbsForm';

export default function LogCarbsScreen() {
  return <EntryLoader table="carb_entries">{(entry) => <CarbsForm {...entry} />}</EntryLoader>;
}
