export { createYieldingListener } from './progress';
