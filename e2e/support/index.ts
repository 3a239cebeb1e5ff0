export { expect } from '@playwright/test';

export { uploadRecords } from '../../dev/demo/uploadRecords';
export * from './actions';
export * from './captureScreen';
export * from './environment';
export * from './fixtures';
export * from './simulator';
export * from './users';
