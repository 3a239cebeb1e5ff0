import { registerApp } from './components/shell/registerApp';
import { createNativeAdapters } from './lib/platform/native/createNativeAdapters';

registerApp(createNativeAdapters());
