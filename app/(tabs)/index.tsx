import { GuardianHome } from '../../components/guardian/GuardianHome';
import { WearerHome } from '../../components/home/WearerHome';
import { useAccount } from '../../components/hooks/useServices';

export default function HomeRoute() {
  return useAccount().role === 'wearer' ? <WearerHome /> : <GuardianHome />;
}
