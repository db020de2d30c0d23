export default function PushControls() {
  return null;
}
