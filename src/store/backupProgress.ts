export type {
  TransferListener as BackupProgressListener,
  TransferStep as BackupStep,
} from './progress';
