import { EQUIPMENT_STATUS_LABELS, formatInstant } from '@respruce/rules';
import { StatusTimeline } from '../common';

const UPCOMING_DECISION = {
  title: 'Decision',
  state: 'upcoming',
  caption: "We'll check our stock and e-mail you.",
};
const UPCOMING_HANDOVER = {
  title: 'Handover',
  state: 'upcoming',
  caption: "We'll arrange it with you once the equipment is ready.",
};

function buildPastStep(status, instant, state = 'done') {
  const caption = formatInstant(instant, "MMM d, yyyy 'at' h:mm a");
  return { title: EQUIPMENT_STATUS_LABELS[status], state, caption };
}

function buildSteps({ status, createdAt, approvedAt, closedAt }) {
  const steps = [buildPastStep('submitted', createdAt)];
  if (approvedAt) steps.push(buildPastStep('approved', approvedAt));
  if (status === 'submitted') steps.push(UPCOMING_DECISION);
  if (!closedAt) return [...steps, UPCOMING_HANDOVER];
  return [...steps, buildPastStep(status, closedAt, status === 'fulfilled' ? 'done' : 'stopped')];
}

export default function EquipmentTimeline({ equipmentRequest }) {
  return <StatusTimeline steps={buildSteps(equipmentRequest)} />;
}
