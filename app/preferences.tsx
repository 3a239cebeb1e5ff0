export { PreferencesScreen as default } from '../components/guardian/PreferencesScreen';
