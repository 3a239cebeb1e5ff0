export { FollowingScreen as default } from '../components/guardian/FollowingScreen';
