import { EntryLoader } from '../../components/logs/EntryLoader';
import { ExerciseForm } from '../../components/logs/ExerciseForm';

export default function LogExerciseScreen() {
  return (
    <EntryLoader table="exercise_entries">{(entry) => <ExerciseForm {...entry} />}</EntryLoader>
  );
}
