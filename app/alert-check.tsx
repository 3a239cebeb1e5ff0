export { AlertCheckScreen as default } from '../components/alarms/AlertCheckScreen';
