import { AboutScreen } from '../components/more/AboutScreen';

export default AboutScreen;
