import { showToast } from '../../../Components/feedback/Toast';
import type { Failure } from '../../../models/failure';
import { describeFailure } from './describeFailure';

export function showFailureToast(failure: Failure): void {
  if (failure.code !== 'cancelled') {
    showToast(describeFailure(failure), 'danger');
  }
}
