// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export function createId(): string {
  return v4();
}
