export { InvitesScreen as default } from '../components/guardian/InvitesScreen';
