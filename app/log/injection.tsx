import { EntryLoader } from '../../components/logs/EntryLoader';
import { InjectionForm } from '../../components/logs/InjectionForm';

export default function LogInjectionScreen() {
  return <EntryLoader table="boluses">{(entry) => <InjectionForm {...entry} />}</EntryLoader>;
}
