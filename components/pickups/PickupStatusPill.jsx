import { PICKUP_STATUS_LABELS } from '@respruce/rules';
import { StatusPill } from '../ui';

const TINTS_BY_STATUS = {
  submitted: 'warning',
  scheduled: 'blue',
  completed: 'green',
  declined: 'error',
};

export default function PickupStatusPill({ status }) {
  return <StatusPill label={PICKUP_STATUS_LABELS[status]} tint={TINTS_BY_STATUS[status]} />;
}
